import { and, eq, isNull } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { getNextInstant } from '@/domain/calendarDate';
import { CapReachedError, isCap } from '@/domain/caps';
import { assertDatesWithinLimit } from '@/domain/fieldSchemas';
import { type RecordMetadata, RecordNotFoundError, type RecordType } from '@/domain/record';

import { wouldExceedCap } from './caps';
import type { Session } from './database';
import { listParentKeys, RECORD_TABLES, type RecordRow } from './hierarchy';
import { createSearchText } from './searchText';

export type RecordFields<Type extends RecordType> = Omit<
  RecordRow<Type>,
  keyof RecordMetadata | 'deletedAt' | 'deletionBatchId' | 'searchText'
>;

export function createMetadata(session: Session): RecordMetadata {
  return { id: session.createId(), createdAt: session.now, updatedAt: session.now };
}

/** Returns null when the record does not exist or is deleted. */
export async function findRecord<Type extends RecordType>(
  session: Session,
  recordType: Type,
  id: string,
): Promise<RecordRow<Type> | null> {
  const table = RECORD_TABLES[recordType as RecordType];
  const row = await session.orm
    .select()
    .from(table)
    .where(and(eq(table.id, id), isNull(table.deletedAt)))
    .get();
  return (row as RecordRow<Type> | undefined) ?? null;
}

/** Throws `RecordNotFoundError` when the record does not exist or is deleted. */
export async function getRecord<Type extends RecordType>(
  session: Session,
  recordType: Type,
  id: string,
): Promise<RecordRow<Type>> {
  const record = await findRecord(session, recordType, id);
  if (!record) throw new RecordNotFoundError(recordType, id);
  return record;
}

async function assertValidFields(session: Session, recordType: RecordType, fields: object) {
  assertDatesWithinLimit(fields, session.today);
  for (const parent of listParentKeys(recordType, fields)) {
    await getRecord(session, parent.recordType, parent.id);
  }
}

/** Checks the free cap, the date limit and that the parents are live. Returns the new id. */
export async function insertRecord<Type extends RecordType>(
  session: Session,
  recordType: Type,
  fields: RecordFields<Type>,
): Promise<string> {
  if (isCap(recordType) && (await wouldExceedCap(session, recordType))) {
    throw new CapReachedError(recordType);
  }
  await assertValidFields(session, recordType, fields);

  const metadata = createMetadata(session);
  const table: SQLiteTable = RECORD_TABLES[recordType];
  await session.orm
    .insert(table)
    .values({ ...fields, ...metadata, searchText: createSearchText(recordType, fields) });
  return metadata.id;
}

/** `updatedAt` always increases, so that the edit wins over any archive made before it. */
export async function updateRecord<Type extends RecordType>(
  session: Session,
  recordType: Type,
  id: string,
  changes: Partial<RecordFields<Type>>,
): Promise<void> {
  const record = await getRecord(session, recordType, id);
  await assertValidFields(session, recordType, changes);

  const table: SQLiteTable = RECORD_TABLES[recordType];
  await session.orm
    .update(table)
    .set({
      ...changes,
      updatedAt: getNextInstant(record.updatedAt, session.now),
      searchText: createSearchText(recordType, { ...record, ...changes }),
    })
    .where(eq(RECORD_TABLES[recordType].id, id));
}
