import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type FileStore, requirePathSegment } from '@/services/fileStore';

const TEMPORARY_DIRECTORY = 'Temporary';

// The rest of the cache belongs to other libraries and holds no documents.
const CACHE_DIRECTORIES = [
  TEMPORARY_DIRECTORY,
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

function getStoredDirectory(): Directory {
  return new Directory(Paths.document, 'records', 'attachments');
}

function removeFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  removeFile(uri);
  return file;
}

export function createFileStore(): FileStore {
  return {
    getStoredUri: (localPath) => new File(getStoredDirectory(), requirePathSegment(localPath)).uri,
    createTemporaryUri: (fileName) =>
      new File(Paths.cache, TEMPORARY_DIRECTORY, randomUUID(), requirePathSegment(fileName)).uri,
    async getSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
    readBytes: async (uri) => new File(uri).bytes(),
    readText: async (uri) => new File(uri).text(),
    readBase64: async (uri) => new File(uri).base64(),
    write: async (uri, content) => prepareDestination(uri).write(content),
    async openReader(uri) {
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        size: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },
    async openWriter(uri) {
      const file = prepareDestination(uri);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (chunk) => handle.writeBytes(chunk),
        close: async () => handle.close(),
      };
    },
    async copy(sourceUri, destinationUri) {
      if (sourceUri === destinationUri) return;
      await new File(sourceUri).copy(prepareDestination(destinationUri));
    },
    async move(sourceUri, destinationUri) {
      if (sourceUri === destinationUri) return;
      await new File(sourceUri).move(prepareDestination(destinationUri));
    },
    remove: async (uri) => removeFile(uri),
    async listStored() {
      const directory = getStoredDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async clearCache() {
      for (const name of CACHE_DIRECTORIES) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}
