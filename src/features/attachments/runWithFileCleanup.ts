import { MAX_ATTACHMENT_BYTES } from '@/domain/fileType';
import type { FileStore } from '@/services/fileStore';

import { AttachmentError } from './AttachmentError';

export interface FileCleanup {
  /** Removes `uri` when the operation ends. Returns `uri`. */
  always(uri: string): string;
  /** Removes `uri` only if the operation rejects. Returns `uri`. */
  onFailure(uri: string): string;
}

/** Never rejects: a file that stays behind is removed by the cleanup at the next launch. */
export async function removeFiles(fileStore: FileStore, uris: readonly string[]): Promise<void> {
  await Promise.allSettled(uris.map((uri) => fileStore.remove(uri)));
}

export function removeStoredFiles(
  fileStore: FileStore,
  localPaths: readonly string[],
): Promise<void> {
  return removeFiles(
    fileStore,
    localPaths.map((localPath) => fileStore.getStoredUri(localPath)),
  );
}

// The platforms have no common error code for a full disk, so it is inferred from the free space.
async function isDiskFull(fileStore: FileStore): Promise<boolean> {
  const freeByteCount = await fileStore.getFreeByteCount().catch(() => Infinity);
  return freeByteCount < MAX_ATTACHMENT_BYTES;
}

/** Runs `operation` and removes the files that it registers. Names a full disk as the cause. */
export async function runWithFileCleanup<Result>(
  fileStore: FileStore,
  operation: (cleanup: FileCleanup) => Promise<Result>,
): Promise<Result> {
  const temporaryUris: string[] = [];
  const uncommittedUris: string[] = [];
  const createRegisterFunction = (uris: string[]) => (uri: string) => {
    uris.push(uri);
    return uri;
  };

  try {
    return await operation({
      always: createRegisterFunction(temporaryUris),
      onFailure: createRegisterFunction(uncommittedUris),
    });
  } catch (error) {
    const isRefusal = error instanceof AttachmentError && error.cause === undefined;
    const isCausedByDisk = !isRefusal && (await isDiskFull(fileStore));
    await removeFiles(fileStore, uncommittedUris);
    if (!isCausedByDisk) throw error;
    // A library that fails to write does not report the URI of its partial file.
    await Promise.allSettled([fileStore.clearCache()]);
    throw new AttachmentError('disk_full', { cause: error });
  } finally {
    await removeFiles(fileStore, temporaryUris);
  }
}
