import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/services/shareSheet';

export function createShareSheet(): ShareSheet {
  let pendingShare: Promise<void> | null = null;

  return {
    // Android rejects a concurrent call, so a second call joins the open sheet.
    shareFile({ uri, mimeType }) {
      pendingShare ??= shareAsync(uri, { mimeType }).finally(() => {
        pendingShare = null;
      });
      return pendingShare;
    },
  };
}
