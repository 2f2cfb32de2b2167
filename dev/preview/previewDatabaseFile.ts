import type { SqliteConnection } from '@/services/databaseFile';

import { createBrowserDatabaseFile } from '../browser/databaseFile';
import { createModeControl } from '../modeControl';

const FAILING_STATEMENTS: Record<string, RegExp> = {
  read: /^\s*(select|with)\b/i,
  write: /^\s*(insert|update|delete)\b/i,
};

/** The browser's database file, with a mode that names what fails. */
export function createPreviewDatabaseFile() {
  const databaseFile = createBrowserDatabaseFile();
  const faultControl = createModeControl(['none', 'read', 'write', 'open', 'damaged']);
  let currentConnection: SqliteConnection | null = null;

  async function open(): Promise<SqliteConnection> {
    if (faultControl.getMode() === 'open') throw new Error('unable to open database file');
    if (faultControl.getMode() === 'damaged') throw new Error('database disk image is malformed');

    const connection = await databaseFile.open();
    currentConnection = connection;
    return {
      ...connection,
      async query(statement, parameters) {
        const fault = faultControl.getMode();
        if (FAILING_STATEMENTS[fault]?.test(statement)) {
          throw new Error(`Query failed: fault mode is "${fault}"`);
        }
        return connection.query(statement, parameters);
      },
    };
  }

  async function keepAsDamagedCopy() {
    await databaseFile.keepAsDamagedCopy();
    faultControl.setMode('none');
  }

  async function executeSql(sql: string) {
    if (!currentConnection) throw new Error('executeSql was called before open');
    await currentConnection.execute(sql);
  }

  return { ...databaseFile, ...faultControl, open, keepAsDamagedCopy, executeSql };
}
