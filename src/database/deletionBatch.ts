// A deletion batch is a record and the descendants that were live when it was deleted. Its rows
// share one `deletionBatchId`.
import { and, eq, getTableColumns, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '@/domain/record';

import type { Session } from './database';
import { PARENT_LINKS, type ParentLink, RECORD_TABLES } from './hierarchy';
import { getRecord } from './records';

/** A subquery of the ids of the batch's `recordType` records. */
export function selectBatchRecordIds(session: Session, recordType: RecordType, batchId: string) {
  const table = RECORD_TABLES[recordType];
  return session.orm.select({ id: table.id }).from(table).where(eq(table.deletionBatchId, batchId));
}

/** Returns the child's column that holds the parent's id, and the rows to which `link` applies. */
export function resolveLink(link: ParentLink): { parentId: SQLiteColumn; condition?: SQL } {
  const columns = getTableColumns<SQLiteTable>(RECORD_TABLES[link.childType]);
  const { [link.field]: parentId, ownerType } = columns;
  if (!parentId) throw new Error(`Record type "${link.childType}" has no field "${link.field}"`);
  return { parentId, condition: ownerType && eq(ownerType, link.parentType) };
}

/** Moves the batch's live or already deleted descendants into it. */
export async function addDescendantsToBatch(
  session: Session,
  batchId: string,
  state: 'live' | 'deleted',
): Promise<void> {
  for (const link of PARENT_LINKS) {
    const table = RECORD_TABLES[link.childType];
    const { parentId, condition } = resolveLink(link);
    await session.orm
      .update(table)
      .set({ deletedAt: session.now, deletionBatchId: batchId })
      .where(
        and(
          inArray(parentId, selectBatchRecordIds(session, link.parentType, batchId)),
          condition,
          state === 'live' ? isNull(table.deletedAt) : isNotNull(table.deletedAt),
        ),
      );
  }
}

/** Moves a live record to Recently Deleted and returns the batch id. `updatedAt` stays. */
export async function deleteRecord(
  session: Session,
  recordType: RecordType,
  id: string,
): Promise<string> {
  await getRecord(session, recordType, id);
  const batchId = session.createId();
  const table = RECORD_TABLES[recordType];
  await session.orm
    .update(table)
    .set({ deletedAt: session.now, deletionBatchId: batchId })
    .where(eq(table.id, id));
  await addDescendantsToBatch(session, batchId, 'live');
  return batchId;
}
