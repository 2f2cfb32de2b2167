import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/services/clipboard';

export function createClipboard(): Clipboard {
  return {
    readText: () => getStringAsync(),
    async writeText(text) {
      await setStringAsync(text);
    },
  };
}
