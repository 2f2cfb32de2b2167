import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { getCalendarDate } from '@/domain/calendarDate';
import type { Clock } from '@/services/clock';
import type { DatabaseFile, SqliteConnection } from '@/services/databaseFile';

import type { Database, Session } from './database';
import { migrate } from './migrate';
import migrationScripts from './migrations/scripts.json';
import { runInTransaction } from './runInTransaction';

// `synchronous = FULL` makes a committed save survive power loss. `secure_delete` overwrites
// deleted text in the file.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

export interface DatabaseOptions {
  databaseFile: DatabaseFile;
  clock: Clock;
  createId(): string;
  isPro(): Promise<boolean>;
}

function createOrm(connection: SqliteConnection) {
  return drizzle(async (statement, parameters, method) => {
    const rows = await connection.query(statement, parameters);
    // For `get`, the proxy driver expects the row itself, and undefined when there is none.
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
}

function createDatabase(
  connection: SqliteConnection,
  isNew: boolean,
  { clock, createId, isPro }: DatabaseOptions,
): Database {
  const queue = new Mutex();
  const orm = createOrm(connection);

  function createSession(): Session {
    const now = clock.getNow().toISOString();
    const timeZone = clock.getTimeZone();
    return {
      orm,
      connection,
      now,
      today: getCalendarDate(now, timeZone),
      timeZone,
      createId,
      isPro,
    };
  }

  return {
    isNew,
    read: (operation) => queue.runExclusive(() => operation(createSession())),
    write: (operation) =>
      queue.runExclusive(() => runInTransaction(connection, () => operation(createSession()))),
    close: () => queue.runExclusive(() => connection.close()),
  };
}

/** Opens and migrates the database. On failure the file is closed and unchanged. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const connection = await options.databaseFile.open();
  try {
    const previousVersion = await migrate(connection, migrationScripts);
    await connection.execute(CONNECTION_SETTINGS);
    const isNew = previousVersion === 0 && !(await options.databaseFile.hasDamagedCopy());
    return createDatabase(connection, isNew, options);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
