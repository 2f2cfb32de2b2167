// Rows are removed before files, so that no record ever points to a lost file. A file that
// remains after a failure has no owner, and the cleanup at the next launch removes it.
import { purgeAllRows, purgeBatch, truncateWriteAheadLog } from '@/database/deletionPurge';
import type { Dependencies } from '@/database/dependencies';

export type PurgeDependencies = Pick<Dependencies, 'database' | 'fileStore'>;

/** 'files_remain' means that the rows are removed, but a file or a cached copy is not. */
export type PurgeOutcome = 'complete' | 'files_remain';

async function settleRemovals(removals: Promise<void>[]): Promise<PurgeOutcome> {
  const results = await Promise.allSettled(removals);
  return results.every(({ status }) => status === 'fulfilled') ? 'complete' : 'files_remain';
}

function startRemovals({ database, fileStore }: PurgeDependencies, localPaths: string[]) {
  return [
    ...localPaths.map((localPath) => fileStore.remove(fileStore.getStoredUri(localPath))),
    fileStore.clearCache(),
    database.read(truncateWriteAheadLog),
  ];
}

export async function purgeBatches(
  dependencies: PurgeDependencies,
  batchIds: string[],
): Promise<PurgeOutcome> {
  const localPaths = await dependencies.database.write(async (session) => {
    const paths: string[] = [];
    for (const batchId of batchIds) paths.push(...(await purgeBatch(session, batchId)));
    return paths;
  });
  return settleRemovals(startRemovals(dependencies, localPaths));
}

/** Removes every record, draft and file. Settings, the lock and the entitlement stay. */
export async function deleteAllData(
  dependencies: PurgeDependencies & Pick<Dependencies, 'databaseFile'>,
): Promise<PurgeOutcome> {
  const { database, databaseFile, fileStore } = dependencies;
  const localPaths = await fileStore.listStored();
  await database.write(purgeAllRows);
  return settleRemovals([
    ...startRemovals(dependencies, localPaths),
    databaseFile.removeDamagedCopies(),
  ]);
}
