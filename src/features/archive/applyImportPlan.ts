import {
  deferForeignKeys,
  MAX_UPSERT_ROW_COUNT,
  moveCommunicationsToRequests,
  upsertRecords,
} from '@/database/archiveImport';
import type { Session } from '@/database/database';
import { restoreBatch } from '@/database/deletionRestore';
import { expireApprovals } from '@/database/requestStatus';
import { COLLECTIONS } from '@/domain/archive';

import type { ImportPlan } from './planImport';
import { createProgressCounter, type TaskOptions } from './progress';

export function countWrites({ writes }: ImportPlan): number {
  return COLLECTIONS.reduce((total, collection) => total + writes[collection].length, 0);
}

/** `session` must be the write transaction in which `plan` was made. Ignores the free caps. */
export async function applyImportPlan(
  session: Session,
  plan: ImportPlan,
  options: TaskOptions = {},
): Promise<void> {
  const advanceProgress = createProgressCounter(countWrites(plan), options);
  await deferForeignKeys(session);
  for (const batchId of plan.deletionBatchIds) await restoreBatch(session, batchId);

  for (const collection of COLLECTIONS) {
    const records = plan.writes[collection];
    for (let start = 0; start < records.length; start += MAX_UPSERT_ROW_COUNT) {
      const batch = records.slice(start, start + MAX_UPSERT_ROW_COUNT);
      await upsertRecords(session, collection, batch);
      await advanceProgress(batch.length);
    }
  }

  await moveCommunicationsToRequests(session);
  await expireApprovals(session);
}
