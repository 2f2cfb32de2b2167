import type { SharedFile, ShareSheet } from '@/services/shareSheet';

import { createModeControl, type ModeControl } from './modeControl';

export interface FakeShareSheet extends ShareSheet, ModeControl<'succeed' | 'fail'> {
  readonly sharedFiles: SharedFile[];
}

/** Records each shared file. The browser preview passes `onShare` to download it. */
export function createFakeShareSheet(
  onShare?: (file: SharedFile) => Promise<void>,
): FakeShareSheet {
  const modeControl = createModeControl(['succeed', 'fail']);
  const sharedFiles: SharedFile[] = [];

  return {
    ...modeControl,
    sharedFiles,
    async shareFile(file) {
      if (modeControl.getMode() === 'fail') throw new Error('The share sheet is in mode "fail".');
      sharedFiles.push(file);
      await onShare?.(file);
    },
  };
}
