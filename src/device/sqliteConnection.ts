import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/services/databaseFile';

export async function openSqliteConnection(
  fileName: string,
  directory?: string,
): Promise<SqliteConnection> {
  // On Android, connections to one file otherwise share a handle that either one can close.
  const sqlite = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
  return {
    execute: (script) => sqlite.execAsync(script),
    async query(statement, parameters = []) {
      const preparedStatement = await sqlite.prepareAsync(statement);
      try {
        const result = await preparedStatement.executeForRawResultAsync([...parameters]);
        return await result.getAllAsync();
      } finally {
        // Finalizing repeats the error of a failed statement, and must not replace it.
        await Promise.allSettled([preparedStatement.finalizeAsync()]);
      }
    },
    close: () => sqlite.closeAsync(),
  };
}
