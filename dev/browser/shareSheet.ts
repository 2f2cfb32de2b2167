import type { FileStore } from '@/services/fileStore';

import { createFakeShareSheet, type FakeShareSheet } from '../shareSheet.fake';

/** Downloads each shared file under its on-disk name. */
export function createBrowserShareSheet(fileStore: FileStore): FakeShareSheet {
  return createFakeShareSheet(async ({ uri, mimeType }) => {
    const bytes = await fileStore.readBytes(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    link.download = uri.slice(uri.lastIndexOf('/') + 1);
    link.click();
  });
}
