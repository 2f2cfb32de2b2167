import type { Database } from '@/database/database';

/** Returns every row of every table, for comparing the content before and after an operation. */
export function dumpDatabase(database: Database) {
  return database.read(async ({ connection }) => {
    const tableRows = await connection.query("SELECT name FROM sqlite_master WHERE type = 'table'");
    const rowsByTable: Record<string, unknown[]> = {};
    for (const [tableName] of tableRows) {
      rowsByTable[String(tableName)] = await connection.query(
        `SELECT * FROM ${tableName} ORDER BY 1`,
      );
    }
    return rowsByTable;
  });
}
