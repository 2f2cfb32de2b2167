import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { toDialString } from '@/domain/phoneNumber';
import type { SystemLinks } from '@/services/systemLinks';

export function createSystemLinks(): SystemLinks {
  return {
    async dial(phoneNumber) {
      try {
        await openURL(`tel:${toDialString(phoneNumber)}`);
      } catch (error) {
        // iOS asks before it dials, and `openURL` rejects when the user cancels that prompt.
        if (Platform.OS !== 'ios') throw error;
      }
    },
    openSettings,
  };
}
