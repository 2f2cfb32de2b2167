import { listExpiredBatchIds } from '@/database/deletionPurge';

import { purgeBatches, type PurgeDependencies } from './purgeRecords';

/** Purges the records that have been in Recently Deleted for more than 30 days. */
export async function purgeExpiredRecords(dependencies: PurgeDependencies): Promise<void> {
  const batchIds = await dependencies.database.read(listExpiredBatchIds);
  if (batchIds.length > 0) await purgeBatches(dependencies, batchIds);
}
