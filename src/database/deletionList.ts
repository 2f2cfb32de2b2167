import { count, eq, isNotNull } from 'drizzle-orm';

import type { Instant } from '@/domain/calendarDate';
import { countRetentionDaysLeft } from '@/domain/deletion';
import { RECORD_TYPES, type RecordType } from '@/domain/record';

import type { Session } from './database';
import { listParentKeys, RECORD_TABLES, type RecordKey, type RecordRow } from './hierarchy';

export type TypedRecord = {
  [Type in RecordType]: { recordType: Type; row: RecordRow<Type> };
}[RecordType];

export interface DeletedBatch {
  id: string;
  /** The record that the user deleted. */
  root: TypedRecord;
  /** Live and deleted ancestors of `root`, from its parent to its treatment. */
  ancestors: TypedRecord[];
  descendantCounts: { recordType: RecordType; count: number }[];
  deletedAt: Instant;
  daysLeft: number;
}

async function findLiveOrDeletedRecord(session: Session, { recordType, id }: RecordKey) {
  const table = RECORD_TABLES[recordType];
  const row = await session.orm.select().from(table).where(eq(table.id, id)).get();
  return row ? ({ recordType, row } as TypedRecord) : null;
}

async function listAncestors(session: Session, record: TypedRecord): Promise<TypedRecord[]> {
  // The last key is the nearest parent: a communication's request rather than its treatment.
  const parentKey = listParentKeys(record.recordType, record.row).at(-1);
  const parent = parentKey && (await findLiveOrDeletedRecord(session, parentKey));
  return parent ? [parent, ...(await listAncestors(session, parent))] : [];
}

function countRecordsByBatch(session: Session, recordType: RecordType) {
  const table = RECORD_TABLES[recordType];
  return session.orm
    .select({ batchId: table.deletionBatchId, recordId: table.id, recordCount: count() })
    .from(table)
    .where(isNotNull(table.deletionBatchId))
    .groupBy(table.deletionBatchId);
}

async function findBatch(session: Session, rootKey: RecordKey): Promise<DeletedBatch | null> {
  const root = await findLiveOrDeletedRecord(session, rootKey);
  if (!root?.row.deletionBatchId || !root.row.deletedAt) return null;
  return {
    id: root.row.deletionBatchId,
    root,
    ancestors: await listAncestors(session, root),
    descendantCounts: [],
    deletedAt: root.row.deletedAt,
    daysLeft: countRetentionDaysLeft(root.row.deletedAt, session.now),
  };
}

/** Returns the most recent deletion first. */
export async function listDeletedBatches(session: Session): Promise<DeletedBatch[]> {
  const batches: DeletedBatch[] = [];
  // Parent types come first, so the first record seen of a batch is its root.
  for (const recordType of RECORD_TYPES) {
    for (const group of await countRecordsByBatch(session, recordType)) {
      const knownBatch = batches.find(({ id }) => id === group.batchId);
      if (knownBatch) {
        knownBatch.descendantCounts.push({ recordType, count: group.recordCount });
      } else {
        const batch = await findBatch(session, { recordType, id: group.recordId });
        if (batch) batches.push(batch);
      }
    }
  }
  return batches.sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}
