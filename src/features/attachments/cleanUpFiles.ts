import { listOwnedPaths } from '@/database/attachments';
import type { Dependencies } from '@/database/dependencies';

import { removeStoredFiles } from './runWithFileCleanup';

/** Removes cached copies and orphaned files. It must not run while a file is being attached. */
export async function cleanUpFiles({
  database,
  databaseFile,
  fileStore,
}: Pick<Dependencies, 'database' | 'databaseFile' | 'fileStore'>): Promise<void> {
  await fileStore.clearCache();
  // The records of a damaged database can still own files.
  if (await databaseFile.hasDamagedCopy()) return;

  const storedPaths = await fileStore.listStored();
  const ownedPaths = await database.read(listOwnedPaths);
  await removeStoredFiles(
    fileStore,
    storedPaths.filter((path) => !ownedPaths.has(path)),
  );
}
