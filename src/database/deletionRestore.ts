import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import { CapReachedError, isCap } from '@/domain/caps';
import { RECORD_TYPES } from '@/domain/record';

import { wouldExceedCap } from './caps';
import type { Session } from './database';
import { resolveLink } from './deletionBatch';
import { PARENT_LINKS, RECORD_TABLES } from './hierarchy';

/** Returns `batchId` and the batch of every deleted ancestor of its records. */
async function listRequiredBatchIds(session: Session, batchId: string): Promise<string[]> {
  const batchIds = new Set([batchId]);
  // Iterating a Set also visits the values that are added meanwhile.
  for (const childBatchId of batchIds) {
    for (const link of PARENT_LINKS) {
      const child = RECORD_TABLES[link.childType];
      const parent = RECORD_TABLES[link.parentType];
      const { parentId, condition } = resolveLink(link);
      const parentIds = session.orm
        .select({ parentId })
        .from(child)
        .where(and(eq(child.deletionBatchId, childBatchId), condition));
      const rows = await session.orm
        .selectDistinct({ batchId: parent.deletionBatchId })
        .from(parent)
        .where(and(inArray(parent.id, parentIds), isNotNull(parent.deletedAt)));
      for (const row of rows) if (row.batchId) batchIds.add(row.batchId);
    }
  }
  return [...batchIds];
}

async function clearDeletion(session: Session, batchIds: string[]): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    const table = RECORD_TABLES[recordType];
    await session.orm
      .update(table)
      .set({ deletedAt: null, deletionBatchId: null })
      .where(inArray(table.deletionBatchId, batchIds));
  }
}

/** Restores the batch and the batch of each deleted parent. Ignores the free caps. */
export async function restoreBatch(session: Session, batchId: string): Promise<void> {
  await clearDeletion(session, await listRequiredBatchIds(session, batchId));
}

/** Like `restoreBatch`, but throws `CapReachedError` if the result would exceed a free cap. */
export async function restoreBatchWithinCaps(session: Session, batchId: string): Promise<void> {
  const batchIds = await listRequiredBatchIds(session, batchId);
  for (const cap of RECORD_TYPES.filter(isCap)) {
    const table = RECORD_TABLES[cap];
    const addedCount = await session.orm.$count(table, inArray(table.deletionBatchId, batchIds));
    if (await wouldExceedCap(session, cap, addedCount)) throw new CapReachedError(cap);
  }
  await clearDeletion(session, batchIds);
}
