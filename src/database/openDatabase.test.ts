import { createMemoryDatabaseFile } from '../../dev/node/databaseFile';
import { addTreatment } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import { injectDatabaseFaults } from '../../test/faults/injectDatabaseFaults';
import { isCorruptionError, NewerDatabaseError } from './errors';
import { migrate } from './migrate';
import { listTreatments } from './treatments';

test('only the first open reports a new database', async () => {
  const databaseFile = createMemoryDatabaseFile();
  const firstDatabase = await createTestDatabase({ databaseFile });
  const secondDatabase = await createTestDatabase({ databaseFile });
  expect([firstDatabase.isNew, secondDatabase.isNew]).toEqual([true, false]);
});

test('foreign keys are enforced', async () => {
  const database = await createTestDatabase();
  expect(await database.read(({ connection }) => connection.query('PRAGMA foreign_keys'))).toEqual([
    [1],
  ]);
});

test('a write that fails does not roll back an overlapping write', async () => {
  const database = await createTestDatabase();
  await Promise.allSettled([
    addTreatment(database),
    database.write(() => Promise.reject(new Error('failed'))),
  ]);
  expect(await database.read(listTreatments)).toHaveLength(1);
});

test('a database from a newer version is refused and keeps its version', async () => {
  const databaseFile = createMemoryDatabaseFile();
  const connection = await databaseFile.open();
  await connection.execute('PRAGMA user_version = 99');
  await expect(createTestDatabase({ databaseFile })).rejects.toThrow(NewerDatabaseError);
  expect(await connection.query('PRAGMA user_version')).toEqual([[99]]);
});

describe('migrate', () => {
  const scripts = [
    "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')",
    'ALTER TABLE notes ADD author',
    'ALTER TABLE notes ADD topic',
  ];

  async function createVersionOneFile() {
    const databaseFile = injectDatabaseFaults(createMemoryDatabaseFile());
    const connection = await databaseFile.open();
    await migrate(connection, scripts.slice(0, 1));
    return { databaseFile, connection };
  }

  test('applies only the missing scripts', async () => {
    const { connection } = await createVersionOneFile();
    await migrate(connection, scripts);
    expect(await connection.query('SELECT * FROM notes')).toEqual([['kept', null, null]]);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7])(
    'changes nothing when statement %i fails',
    async (statementIndex) => {
      const { databaseFile, connection } = await createVersionOneFile();
      databaseFile.failStatementAt(statementIndex);
      await expect(migrate(connection, scripts)).rejects.toThrow('disk I/O error');
      expect(await connection.query('SELECT * FROM notes, pragma_user_version')).toEqual([
        ['kept', 1],
      ]);
    },
  );
});

test("a user's text in a query error does not count as corruption", () => {
  const error = new Error('Failed query, params: file is not a database', {
    cause: new Error('disk full'),
  });
  expect(isCorruptionError(error)).toBe(false);
});
