import type { Authenticator } from '@/services/authenticator';

import { createModeControl } from './modeControl';

export function createFakeAuthenticator() {
  const modeControl = createModeControl([
    'succeed',
    'cancel',
    'passcode_only',
    'no_passcode',
    'error',
  ]);
  const promptMessages: string[] = [];

  const authenticator: Authenticator = {
    async getEnrolledLevel() {
      if (modeControl.getMode() === 'no_passcode') return 'none';
      return modeControl.getMode() === 'passcode_only' ? 'passcode' : 'biometrics';
    },

    async authenticate(promptMessage) {
      promptMessages.push(promptMessage);
      const mode = modeControl.getMode();
      if (mode === 'error') throw new Error('authenticate failed: mode is "error"');
      return mode === 'succeed' || mode === 'passcode_only';
    },
  };

  return { ...authenticator, ...modeControl, promptMessages };
}
