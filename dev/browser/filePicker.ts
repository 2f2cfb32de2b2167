import type { FilePicker, PickedFile } from '@/services/filePicker';
import type { FileStore } from '@/services/fileStore';

import { cachePickedFile } from '../filePicker.fake';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Opens the browser's file chooser. */
export function createBrowserFilePicker(fileStore: FileStore): FilePicker {
  async function pickFile(accept: string): Promise<PickedFile | null> {
    const file = await chooseFile(accept);
    if (!file) return null;
    const content = new Uint8Array(await file.arrayBuffer());
    return cachePickedFile(fileStore, { name: file.name, content });
  }

  return {
    pickDocument: (mimeTypes) => pickFile(mimeTypes.join(',')),
    pickPhoto: () => pickFile('image/*'),
  };
}
