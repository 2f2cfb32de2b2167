import plist from '@expo/plist';

import { prebuild, type NativeProject } from './prebuild';

const APP_GROUP_ENTITLEMENT = {
  'com.apple.security.application-groups': ['group.com.onrecord.app'],
};

let project: NativeProject;

beforeAll(() => {
  project = prebuild('ios');
});
afterAll(() => project.remove());

function readPlist(relativePath: string) {
  return plist.parse(project.readFile(relativePath));
}

test('has a usage text for the camera and Face ID, and for nothing else', () => {
  const entries = Object.entries(readPlist('Onrecord/Info.plist'));
  const usageTexts = entries.filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageTexts)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('scan letters'),
    NSFaceIDUsageDescription: expect.stringContaining('unlock your records'),
  });
});

test.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'NSSupportsLiveActivities'])(
  'does not declare %s',
  (key) => {
    expect(readPlist('Onrecord/Info.plist')).not.toHaveProperty(key);
  },
);

test('entitles the app to the App Group only: no push and no iCloud', () => {
  expect(readPlist('Onrecord/Onrecord.entitlements')).toEqual(APP_GROUP_ENTITLEMENT);
});

test('entitles the widget to the same App Group', () => {
  expect(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(
    APP_GROUP_ENTITLEMENT,
  );
});

test('adds the widget extension to the Xcode project', () => {
  expect(project.readFile('Onrecord.xcodeproj/project.pbxproj')).toContain(
    'ExpoWidgetsTarget.appex',
  );
});

test('makes the extension a WidgetKit one', () => {
  expect(readPlist('ExpoWidgetsTarget/Info.plist').NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
});

test('offers the widget on the home screen only', () => {
  expect(project.readFile('ExpoWidgetsTarget/Deadlines.swift')).toContain(
    '.supportedFamilies([.systemSmall, .systemMedium])',
  );
});

test('declares no tracking and no collected data in the privacy manifest', () => {
  expect(readPlist('Onrecord/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});
