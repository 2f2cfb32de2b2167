import type { SharedFile, ShareSheet } from '@/services/shareSheet';

const modes = ['succeed', 'fail'] as const;
type Mode = (typeof modes)[number];

export interface FakeShareSheet extends ShareSheet {
  readonly sharedFiles: SharedFile[];
  readonly modes: typeof modes;
  getMode(): Mode;
  setMode(mode: Mode): void;
}

/** Records each shared file. The browser preview passes `onShare` to download it. */
export function createFakeShareSheet(
  onShare?: (file: SharedFile) => Promise<void>,
): FakeShareSheet {
  const sharedFiles: SharedFile[] = [];
  let currentMode: Mode = 'succeed';

  return {
    sharedFiles,
    modes,
    getMode: () => currentMode,
    setMode(mode) {
      currentMode = mode;
    },
    async shareFile(file) {
      if (currentMode === 'fail') throw new Error('The fake share sheet is in mode "fail".');
      sharedFiles.push(file);
      await onShare?.(file);
    },
  };
}
