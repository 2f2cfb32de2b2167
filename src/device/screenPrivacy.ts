import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '@/services/screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

function createIosScreenPrivacy(): ScreenPrivacy {
  let isBlurEnabled = false;

  return {
    async setEnabled(isEnabled) {
      // Each call of enableAppSwitcherProtectionAsync registers its observers again.
      if (isEnabled === isBlurEnabled) return;
      isBlurEnabled = isEnabled;
      await (isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync());
    },
  };
}

/** Android has no blur. FLAG_SECURE blanks the recents screen, and also blocks screenshots. */
function createAndroidScreenPrivacy(): ScreenPrivacy {
  return {
    setEnabled: (isEnabled) =>
      isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync(),
  };
}

export function createScreenPrivacy(): ScreenPrivacy {
  return Platform.OS === 'ios' ? createIosScreenPrivacy() : createAndroidScreenPrivacy();
}
