import { type FileStore, requirePathSegment } from '@/services/fileStore';

import { encodeBase64 } from './base64';
import { createModeControl, type ModeControl } from './modeControl';

const CACHE_URI = 'memory:///cache/';
const FREE_BYTE_COUNT = 10_000_000_000;

/** The part of `Map` that the fake uses, keyed by URI. */
export interface FileTable {
  get(uri: string): Uint8Array | undefined;
  set(uri: string, bytes: Uint8Array): unknown;
  delete(uri: string): unknown;
  keys(): Iterable<string>;
}

/** In `full` mode, a write or a copy leaves an empty file and rejects, as on a full disk. */
export interface FakeFileStore extends FileStore, ModeControl<'available' | 'full'> {
  /** Returns the URI of every temporary file. */
  listCached(): string[];
}

export const STORED_DIRECTORY_URI = 'memory:///documents/records/attachments/';

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileStore(files: FileTable = new Map()): FakeFileStore {
  const modeControl = createModeControl(['available', 'full']);
  let temporaryFileCount = 0;

  const listUris = (prefix: string) => [...files.keys()].filter((uri) => uri.startsWith(prefix));

  function readFile(uri: string): Uint8Array {
    const bytes = files.get(uri);
    if (!bytes) throw new Error(`No file exists at uri "${uri}"`);
    return bytes;
  }

  function assertFreeSpace(uri: string): void {
    if (modeControl.getMode() !== 'full') return;
    files.set(uri, new Uint8Array());
    throw new Error(`No space left on device for uri "${uri}"`);
  }

  function writeFile(uri: string, bytes: Uint8Array): void {
    assertFreeSpace(uri);
    files.set(uri, new Uint8Array(bytes));
  }

  return {
    ...modeControl,
    listCached: () => listUris(CACHE_URI),
    getStoredUri: (localPath) => STORED_DIRECTORY_URI + requirePathSegment(localPath),
    createTemporaryUri(fileName) {
      temporaryFileCount += 1;
      return `${CACHE_URI}${temporaryFileCount}/${requirePathSegment(fileName)}`;
    },
    getSize: async (uri) => files.get(uri)?.length ?? null,
    getFreeByteCount: async () => (modeControl.getMode() === 'full' ? 0 : FREE_BYTE_COUNT),
    readBytes: async (uri) => readFile(uri).slice(),
    readText: async (uri) => new TextDecoder().decode(readFile(uri)),
    readBase64: async (uri) => encodeBase64(readFile(uri)),
    write: async (uri, content) =>
      writeFile(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content),
    async openReader(uri) {
      const bytes = readFile(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => undefined,
      };
    },
    async openWriter(uri) {
      const chunks: Uint8Array[] = [];
      files.set(uri, new Uint8Array());
      return {
        async write(chunk) {
          assertFreeSpace(uri);
          chunks.push(new Uint8Array(chunk));
        },
        async close() {
          if (files.get(uri)) files.set(uri, concatenateChunks(chunks));
        },
      };
    },
    copy: async (sourceUri, destinationUri) => writeFile(destinationUri, readFile(sourceUri)),
    async move(sourceUri, destinationUri) {
      const bytes = readFile(sourceUri);
      files.delete(sourceUri);
      files.set(destinationUri, bytes);
    },
    async remove(uri) {
      files.delete(uri);
    },
    listStored: async () =>
      listUris(STORED_DIRECTORY_URI).map((uri) => uri.slice(STORED_DIRECTORY_URI.length)),
    clearCache: async () => listUris(CACHE_URI).forEach((uri) => files.delete(uri)),
  };
}
