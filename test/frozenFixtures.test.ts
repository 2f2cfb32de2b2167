import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { unzipSync } from 'fflate';

import { readArchive } from '@/database/archiveExport';

import { createDiskDatabaseFile } from '../dev/node/databaseFile';
import { createTestDatabase } from './createTestDatabase';
import { createTransferFixture } from './createTransferFixture';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

describe.each(readdirSync(FIXTURES_DIRECTORY))('%s', (version) => {
  const getPath = (fileName: string) => path.join(FIXTURES_DIRECTORY, version, fileName);
  // A later release may add fields, but must keep every value of these records.
  const { schemaVersion: _schemaVersion, ...expectedRecords } = JSON.parse(
    readFileSync(getPath('archive.json'), 'utf8'),
  );

  test.each(['archive.json', 'backup.zip'])('%s imports with all its records', async (fileName) => {
    const app = await createTransferFixture();

    await app.importContent(readFileSync(getPath(fileName)));

    expect(await app.readArchive()).toMatchObject(expectedRecords);
  });

  test('backup.zip restores its files', async () => {
    const { fileStore, importContent } = await createTransferFixture();
    const backup = new Uint8Array(readFileSync(getPath('backup.zip')));
    const expectedFiles = unzipSync(backup, { filter: ({ name }) => name.startsWith('files/') });

    await importContent(backup);

    const storedUris = (await fileStore.listStored()).map(fileStore.getStoredUri);
    const storedFiles = await Promise.all(storedUris.map(fileStore.readBytes));
    expect(storedFiles).toEqual(Object.values(expectedFiles));
  });

  test('onrecord.db opens with all its records', async () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'onrecord-fixture-'));
    const filePath = path.join(directory, 'onrecord.db');
    copyFileSync(getPath('onrecord.db'), filePath);

    const database = await createTestDatabase({ databaseFile: createDiskDatabaseFile(filePath) });
    const archive = await database.read(readArchive);
    await database.close();
    rmSync(directory, { recursive: true });

    expect(archive).toMatchObject(expectedRecords);
  });
});
