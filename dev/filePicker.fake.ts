import type { FilePicker, PickedFile } from '@/services/filePicker';
import type { FileStore } from '@/services/fileStore';

export interface FakeFile {
  name: string;
  content: Uint8Array | string;
}

export interface FakeFilePicker extends FilePicker {
  /** Sets the result of the next pick. Without one, the pick is cancelled. */
  setNextFile(file: FakeFile): void;
}

export async function cachePickedFile(fileStore: FileStore, file: FakeFile): Promise<PickedFile> {
  const uri = fileStore.createTemporaryUri('picked');
  await fileStore.write(uri, file.content);
  return { uri, name: file.name };
}

export function createFakeFilePicker(fileStore: FileStore): FakeFilePicker {
  let nextFile: FakeFile | null = null;

  async function pickNextFile(): Promise<PickedFile | null> {
    const file = nextFile;
    nextFile = null;
    return file && cachePickedFile(fileStore, file);
  }

  return {
    setNextFile(file) {
      nextFile = file;
    },
    pickDocument: pickNextFile,
    pickPhoto: pickNextFile,
  };
}
