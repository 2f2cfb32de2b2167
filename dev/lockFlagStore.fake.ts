import type { LockFlagStore } from '@/services/lockFlagStore';

import { createModeControl } from './modeControl';

/** The flag is the mode, so that the dev panel shows it and keeps it across a reload. */
export function createFakeLockFlagStore() {
  const modeControl = createModeControl(['off', 'on', 'unreadable', 'read_only']);

  const lockFlagStore: LockFlagStore = {
    async read() {
      if (modeControl.getMode() === 'unreadable')
        throw new Error('read failed: mode is "unreadable"');
      return modeControl.getMode() === 'on';
    },

    async write(isLockEnabled) {
      if (modeControl.getMode() === 'read_only')
        throw new Error('write failed: mode is "read_only"');
      modeControl.setMode(isLockEnabled ? 'on' : 'off');
    },
  };

  return { ...lockFlagStore, ...modeControl };
}
