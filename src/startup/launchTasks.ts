import type { Dependencies } from '@/database/dependencies';
import { isCorruptionError } from '@/database/errors';
import { expireApprovals } from '@/database/requestStatus';
import { purgeExpiredRecords } from '@/features/deletion/purgeExpiredRecords';

/**
 * The tasks that block the first screen. A task that fails, as on a full disk, runs again at the
 * next launch and must not keep the user from reading records, so only corruption is rethrown.
 */
export async function runLaunchTasks(
  dependencies: Pick<Dependencies, 'database' | 'fileStore'>,
): Promise<void> {
  const results = await Promise.allSettled([
    dependencies.database.write(expireApprovals),
    purgeExpiredRecords(dependencies),
  ]);
  for (const result of results) {
    if (result.status === 'rejected' && isCorruptionError(result.reason)) throw result.reason;
  }
}
