import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { LockFlagStore } from '@/services/lockFlagStore';

const KEY = 'lockEnabled';

// iOS can prewarm the app while the phone is locked, when the default accessibility is unreadable.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createLockFlagStore(): LockFlagStore {
  return {
    read: async () => (await getItemAsync(KEY, OPTIONS)) === 'true',
    write: (isLockEnabled) => setItemAsync(KEY, String(isLockEnabled), OPTIONS),
  };
}
