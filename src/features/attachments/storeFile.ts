import type { Services } from '@/services/services';

import type { FileCleanup } from './runWithFileCleanup';

/** Moves a temporary file into storage under a generated name, and resolves its `localPath`. */
export async function storeFile(
  { fileStore, createId }: Pick<Services, 'fileStore' | 'createId'>,
  cleanup: FileCleanup,
  temporaryUri: string,
  extension: string,
): Promise<string> {
  const localPath = `${createId()}.${extension}`;
  await fileStore.move(
    cleanup.always(temporaryUri),
    cleanup.onFailure(fileStore.getStoredUri(localPath)),
  );
  return localPath;
}
