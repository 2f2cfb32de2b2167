import { File, Paths } from 'expo-file-system';

import { createDatabaseFile } from './databaseFile';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const databaseFile = createDatabaseFile();
const getLiveFile = () => new File(Paths.document, 'records', 'database', 'onrecord.db');

beforeEach(() => getLiveFile().create({ intermediates: true }));
afterEach(() => Paths.document.list().forEach((entry) => entry.delete()));

test('a healthy database has no damaged copy', async () => {
  expect(await databaseFile.hasDamagedCopy()).toBe(false);
});

test('a damaged database moves out of the database directory', async () => {
  await databaseFile.keepAsDamagedCopy();

  expect(getLiveFile().exists).toBe(false);
  expect(await databaseFile.hasDamagedCopy()).toBe(true);
});

test('removing the damaged copies keeps the new database', async () => {
  await databaseFile.keepAsDamagedCopy();
  getLiveFile().create({ intermediates: true });

  await databaseFile.removeDamagedCopies();

  expect(await databaseFile.hasDamagedCopy()).toBe(false);
  expect(getLiveFile().exists).toBe(true);
});
