import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { type FileStore, requirePathSegment } from '@/services/fileStore';

/** Returns a rejection handler that resolves `fallback` for a path that does not exist. */
function resolveIfMissing<Value>(fallback: Value) {
  return (error: NodeJS.ErrnoException): Value => {
    if (error.code === 'ENOENT') return fallback;
    throw error;
  };
}

async function prepareDestination(uri: string): Promise<string> {
  const filePath = fileURLToPath(uri);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

/** Keeps real files under `rootDirectory`. Its methods accept any `file:` URL. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const storedDirectory = path.join(rootDirectory, 'records', 'attachments');
  const cacheDirectory = path.join(rootDirectory, 'cache');

  return {
    getStoredUri: (localPath) =>
      pathToFileURL(path.join(storedDirectory, requirePathSegment(localPath))).href,
    createTemporaryUri: (fileName) =>
      pathToFileURL(path.join(cacheDirectory, randomUUID(), requirePathSegment(fileName))).href,
    getSize: (uri) => fs.stat(fileURLToPath(uri)).then(({ size }) => size, resolveIfMissing(null)),
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    async readBytes(uri) {
      const buffer = await fs.readFile(fileURLToPath(uri));
      return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
    },
    readText: (uri) => fs.readFile(fileURLToPath(uri), 'utf8'),
    readBase64: (uri) => fs.readFile(fileURLToPath(uri), 'base64'),
    write: async (uri, content) => fs.writeFile(await prepareDestination(uri), content),
    async openReader(uri) {
      const handle = await fs.open(fileURLToPath(uri), 'r');
      const { size } = await handle.stat();
      return {
        size,
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          const { bytesRead } = await handle.read(bytes, 0, length, offset);
          return bytes.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openWriter(uri) {
      const handle = await fs.open(await prepareDestination(uri), 'w');
      return { write: (chunk) => handle.writeFile(chunk), close: () => handle.close() };
    },
    copy: async (sourceUri, destinationUri) =>
      fs.copyFile(fileURLToPath(sourceUri), await prepareDestination(destinationUri)),
    move: async (sourceUri, destinationUri) =>
      fs.rename(fileURLToPath(sourceUri), await prepareDestination(destinationUri)),
    remove: (uri) => fs.rm(fileURLToPath(uri), { force: true }),
    listStored: () => fs.readdir(storedDirectory).catch(resolveIfMissing([])),
    clearCache: () => fs.rm(cacheDirectory, { recursive: true, force: true }),
  };
}
