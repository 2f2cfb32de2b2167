import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/services/databaseFile';

const BUSY_TIMEOUT_MS = 5000;

export async function openSqliteConnection(
  fileName: string,
  directory?: string,
): Promise<SqliteConnection> {
  // On Android, connections to one file otherwise share a handle that either one can close.
  const sqlite = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
  // Android restarts the activity after a change of text size or language. The app then opens
  // the file while its previous connection can still be writing or closing.
  await sqlite.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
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
