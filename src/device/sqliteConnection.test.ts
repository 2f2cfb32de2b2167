import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from './sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const execAsync = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue({ execAsync, prepareAsync: async () => statement } as never);
});

test('opens a connection that shares no native handle', async () => {
  await openSqliteConnection('onrecord.db', 'file:///records/database/');
  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'onrecord.db',
    { useNewConnection: true },
    'file:///records/database/',
  );
});

test('sets a busy timeout before any other statement', async () => {
  await openSqliteConnection('onrecord.db');
  expect(execAsync.mock.calls).toEqual([['PRAGMA busy_timeout = 5000']]);
});

test('binds the parameters and returns rows as arrays', async () => {
  statement.executeForRawResultAsync.mockImplementation(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));
  const connection = await openSqliteConnection('onrecord.db');
  expect(await connection.query('SELECT ?, ?', ['a', null])).toEqual([['a', null]]);
});

test('reports the error of a statement, not that of finalizing it', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(
    new Error('database disk image is malformed'),
  );
  statement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));
  const connection = await openSqliteConnection('onrecord.db');
  await expect(connection.query('SELECT 1')).rejects.toThrow('malformed');
});

test('finalizes a statement that fails', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(
    new Error('database disk image is malformed'),
  );
  statement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));
  const connection = await openSqliteConnection('onrecord.db');
  await Promise.allSettled([connection.query('SELECT 1')]);
  expect(statement.finalizeAsync).toHaveBeenCalled();
});
