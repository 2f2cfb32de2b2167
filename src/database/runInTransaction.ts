import type { SqliteConnection } from '@/services/databaseFile';

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk. ROLLBACK then
    // fails, and its error must not replace the original one.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
