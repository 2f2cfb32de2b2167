import { and, eq, inArray, isNotNull, lt } from 'drizzle-orm';

import { getPurgeCutoff } from '@/domain/deletion';
import { OWNER_TYPES, RECORD_TYPES } from '@/domain/record';

import type { Session } from './database';
import { addDescendantsToBatch, selectBatchRecordIds } from './deletionBatch';
import { RECORD_TABLES } from './hierarchy';
import { attachments, drafts, reminders } from './schema';

const RECORD_TYPES_CHILDREN_FIRST = RECORD_TYPES.toReversed();

export async function listExpiredBatchIds(session: Session): Promise<string[]> {
  const cutoff = getPurgeCutoff(session.now);
  const batchIds = new Set<string>();
  for (const recordType of RECORD_TYPES) {
    const table = RECORD_TABLES[recordType];
    const rows = await session.orm
      .selectDistinct({ batchId: table.deletionBatchId })
      .from(table)
      .where(and(isNotNull(table.deletionBatchId), lt(table.deletedAt, cutoff)));
    for (const { batchId } of rows) if (batchId) batchIds.add(batchId);
  }
  return [...batchIds];
}

async function listAttachmentPaths(session: Session, batchId: string): Promise<string[]> {
  const rows = await session.orm
    .select({ localPath: attachments.localPath, thumbnailPath: attachments.thumbnailPath })
    .from(attachments)
    .where(eq(attachments.deletionBatchId, batchId));
  return rows.flatMap((row) => [row.localPath, row.thumbnailPath]).filter((path) => path !== null);
}

/** Returns the paths of the files that the removed drafts owned. */
async function purgeDrafts(session: Session, batchId: string): Promise<string[]> {
  const localPaths: string[] = [];
  for (const recordType of RECORD_TYPES) {
    const rows = await session.orm
      .delete(drafts)
      .where(inArray(drafts.ownerId, selectBatchRecordIds(session, recordType, batchId)))
      .returning({ filePaths: drafts.filePaths });
    localPaths.push(...rows.flatMap(({ filePaths }) => filePaths));
  }
  return localPaths;
}

async function purgeReminders(session: Session, batchId: string): Promise<void> {
  for (const ownerType of OWNER_TYPES) {
    const ownerIds = selectBatchRecordIds(session, ownerType, batchId);
    await session.orm
      .delete(reminders)
      .where(and(eq(reminders.ownerType, ownerType), inArray(reminders.ownerId, ownerIds)));
  }
}

/**
 * Removes the rows of the batch and of descendants that were deleted earlier. Status changes
 * follow by foreign key. Returns the paths of the stored files to remove after the commit.
 */
export async function purgeBatch(session: Session, batchId: string): Promise<string[]> {
  await addDescendantsToBatch(session, batchId, 'deleted');
  const attachmentPaths = await listAttachmentPaths(session, batchId);
  const draftPaths = await purgeDrafts(session, batchId);
  await purgeReminders(session, batchId);
  for (const recordType of RECORD_TYPES_CHILDREN_FIRST) {
    const table = RECORD_TABLES[recordType];
    await session.orm.delete(table).where(eq(table.deletionBatchId, batchId));
  }
  return [...attachmentPaths, ...draftPaths];
}

export async function purgeAllRows(session: Session): Promise<void> {
  await session.orm.delete(drafts);
  await session.orm.delete(reminders);
  for (const recordType of RECORD_TYPES_CHILDREN_FIRST) {
    await session.orm.delete(RECORD_TABLES[recordType]);
  }
}

/** The write-ahead log keeps copies of purged text. Must run outside a transaction. */
export async function truncateWriteAheadLog({ connection }: Session): Promise<void> {
  await connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
