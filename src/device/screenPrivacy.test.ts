import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

function createScreenPrivacyOn(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createScreenPrivacy();
}

test('iOS enables the blur once, at full intensity', async () => {
  const screenPrivacy = createScreenPrivacyOn('ios');

  await screenPrivacy.setEnabled(true);
  await screenPrivacy.setEnabled(true);

  expect(jest.mocked(ScreenCapture.enableAppSwitcherProtectionAsync).mock.calls).toEqual([[1]]);
});

test('iOS removes the blur', async () => {
  const screenPrivacy = createScreenPrivacyOn('ios');

  await screenPrivacy.setEnabled(true);
  await screenPrivacy.setEnabled(false);

  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
});

test('Android sets FLAG_SECURE', async () => {
  await createScreenPrivacyOn('android').setEnabled(true);

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('Android does not call the blur, which throws there', async () => {
  await createScreenPrivacyOn('android').setEnabled(true);

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
});

test('Android clears FLAG_SECURE', async () => {
  await createScreenPrivacyOn('android').setEnabled(false);

  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});
