import { openSettings, openURL } from 'expo-linking';

import { toDialString } from '@/domain/phoneNumber';
import type { SystemLinks } from '@/services/systemLinks';

export function createSystemLinks(): SystemLinks {
  return {
    async dial(phoneNumber) {
      await openURL(`tel:${toDialString(phoneNumber)}`);
    },
    openSettings,
  };
}
