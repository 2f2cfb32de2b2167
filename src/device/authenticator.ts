import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '@/services/authenticator';

export function createAuthenticator(): Authenticator {
  return {
    async getEnrolledLevel() {
      const level = await getEnrolledLevelAsync();
      if (level === SecurityLevel.NONE) return 'none';
      return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
    },

    async authenticate(promptMessage) {
      const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
      return result.success;
    },
  };
}
