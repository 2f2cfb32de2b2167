import { sql } from 'drizzle-orm';

import {
  type ArchiveRecord,
  type Collection,
  COLLECTIONS,
  listArchivedFields,
  mapCollections,
} from '@/domain/archive';
import type { Instant } from '@/domain/calendarDate';
import type { SqlValue } from '@/services/databaseFile';

import { describeTable, findRecordType, selectFields } from './archiveTables';
import type { Session } from './database';
import { communications, requests } from './schema';
import { createSearchText } from './searchText';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const MAX_UPSERT_ROW_COUNT = 400;

export interface LocalVersion {
  id: string;
  updatedAt: Instant;
  /** Set while the record is in Recently Deleted. */
  deletionBatchId?: string | null;
}

export type LocalVersions = Record<Collection, Map<string, LocalVersion>>;

/** Includes deleted records. */
export async function readLocalVersions(session: Session): Promise<LocalVersions> {
  const versions = mapCollections(() => new Map<string, LocalVersion>());
  for (const collection of COLLECTIONS) {
    const fields = ['id', 'updatedAt', ...(findRecordType(collection) ? ['deletionBatchId'] : [])];
    for (const version of await selectFields<LocalVersion>(session, collection, fields)) {
      versions[collection].set(version.id, version);
    }
  }
  return versions;
}

/** Includes deleted records. An attachment also has `localPath` and `recognizedText`. */
export async function readLocalRecords(session: Session, collection: Collection, ids: string[]) {
  const fileFields = collection === 'attachments' ? ['localPath', 'recognizedText'] : [];
  const records = await selectFields<ArchiveRecord & Record<string, unknown>>(
    session,
    collection,
    [...listArchivedFields(collection), ...fileFields],
    'id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(records.map((record) => [record.id, record]));
}

/** Lets a request link to one that is inserted later. SQLite resets this with the transaction. */
export async function deferForeignKeys(session: Session): Promise<void> {
  await session.connection.execute('PRAGMA defer_foreign_keys = ON');
}

/**
 * Inserts or overwrites the archived fields of at most `MAX_UPSERT_ROW_COUNT` records in one
 * statement. The deletion and file columns of an existing row keep their values.
 */
export async function upsertRecords(
  session: Session,
  collection: Collection,
  records: readonly object[],
): Promise<void> {
  const recordType = findRecordType(collection);
  const fields = listArchivedFields(collection);
  const { tableName, columns } = describeTable(
    collection,
    recordType ? [...fields, 'searchText'] : fields,
  );

  const parameters: SqlValue[] = [];
  for (const record of records as Record<string, unknown>[]) {
    for (const field of fields) {
      const value = record[field] as SqlValue | boolean;
      parameters.push(typeof value === 'boolean' ? Number(value) : value);
    }
    if (recordType) parameters.push(createSearchText(recordType, record));
  }

  const names = columns.map(({ column }) => column.name);
  const placeholders = `(${names.map(() => '?').join()})`;
  const assignments = names.slice(1).map((name) => `${name} = excluded.${name}`);
  await session.connection.query(
    `INSERT INTO ${tableName} (${names.join()}) VALUES ${records.map(() => placeholders).join()}
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    parameters,
  );
}

/** A merge can combine a moved request with a communication that predates the move. */
export async function moveCommunicationsToRequests(session: Session): Promise<void> {
  const treatmentId = sql`(
    SELECT ${requests.treatmentId} FROM ${requests}
    WHERE ${requests.id} = ${communications.requestId})`;
  await session.orm
    .update(communications)
    .set({ treatmentId })
    .where(sql`${communications.treatmentId} <> ${treatmentId}`);
}
