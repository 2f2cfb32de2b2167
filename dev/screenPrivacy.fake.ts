import type { ScreenPrivacy } from '@/services/screenPrivacy';

export function createFakeScreenPrivacy(): ScreenPrivacy & { isEnabled(): boolean } {
  let isPrivacyEnabled = false;

  return {
    isEnabled: () => isPrivacyEnabled,
    async setEnabled(isEnabled) {
      isPrivacyEnabled = isEnabled;
    },
  };
}
