import { existsSync, renameSync, rmSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import type { DatabaseFile, SqliteConnection, SqlValue } from '@/services/databaseFile';

function createConnection(sqlite: Sqlite.Database, close: () => void): SqliteConnection {
  return {
    async execute(script) {
      sqlite.exec(script);
    },
    async query(statement, parameters = []) {
      const preparedStatement = sqlite.prepare(statement);
      if (preparedStatement.reader) return preparedStatement.raw().all(parameters) as SqlValue[][];
      preparedStatement.run(parameters);
      return [];
    },
    close: async () => close(),
  };
}

/** Real SQLite on disk at `filePath`. */
export function createDiskDatabaseFile(filePath: string): DatabaseFile {
  const damagedCopyPath = `${filePath}.damaged`;
  return {
    async open() {
      const sqlite = new Sqlite(filePath);
      return createConnection(sqlite, () => sqlite.close());
    },
    keepAsDamagedCopy: async () => renameSync(filePath, damagedCopyPath),
    hasDamagedCopy: async () => existsSync(damagedCopyPath),
    removeDamagedCopies: async () => rmSync(damagedCopyPath, { force: true }),
  };
}

/** Real SQLite in memory. The content outlives its connections, as that of a file does. */
export function createMemoryDatabaseFile(): DatabaseFile {
  let sqlite = new Sqlite(':memory:');
  let hasDamagedCopy = false;
  return {
    open: async () => createConnection(sqlite, () => undefined),
    async keepAsDamagedCopy() {
      sqlite = new Sqlite(':memory:');
      hasDamagedCopy = true;
    },
    hasDamagedCopy: async () => hasDamagedCopy,
    async removeDamagedCopies() {
      hasDamagedCopy = false;
    },
  };
}
