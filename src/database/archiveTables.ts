import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { type Collection, COLLECTION_BY_RECORD_TYPE } from '@/domain/archive';
import { RECORD_TYPES, type RecordType } from '@/domain/record';

import type { Session } from './database';
import { RECORD_TABLES } from './hierarchy';
import { reminders, statusChanges } from './schema';

/** Undefined for status changes and reminders, which have no deletion or search columns. */
export function findRecordType(collection: Collection): RecordType | undefined {
  return RECORD_TYPES.find((recordType) => COLLECTION_BY_RECORD_TYPE[recordType] === collection);
}

export function describeTable(collection: Collection, fields: readonly string[]) {
  const recordType = findRecordType(collection);
  const dependentTable = collection === 'reminders' ? reminders : statusChanges;
  const table: SQLiteTable = recordType ? RECORD_TABLES[recordType] : dependentTable;
  const columnsByField = getTableColumns(table);

  const columns = fields.map((field): { field: string; column: SQLiteColumn } => {
    const column = columnsByField[field];
    if (!column) throw new Error(`The table of "${collection}" has no field "${field}"`);
    return { field, column };
  });
  return { tableName: getTableName(table), columns };
}

/**
 * Selects `fields` of the rows that meet the SQL `condition`, ordered by id. It bypasses the ORM,
 * whose row mapping takes several times as long as the query on a whole table.
 */
export async function selectFields<Row>(
  session: Session,
  collection: Collection,
  fields: readonly string[],
  condition = 'true',
  parameters: string[] = [],
): Promise<Row[]> {
  const { tableName, columns } = describeTable(collection, fields);
  const columnNames = columns.map(({ column }) => column.name);
  const booleanFields = columns.filter(({ column }) => column.dataType === 'boolean');
  const valueRows = await session.connection.query(
    `SELECT ${columnNames.join()} FROM ${tableName} WHERE ${condition} ORDER BY id`,
    parameters,
  );

  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    fields.forEach((field, index) => (row[field] = values[index]));
    for (const { field } of booleanFields) row[field] = row[field] === 1;
    return row as Row;
  });
}
