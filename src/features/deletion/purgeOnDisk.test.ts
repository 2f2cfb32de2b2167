import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deleteRecord } from '@/database/deletionBatch';

import { createFakeFileStore } from '../../../dev/fileStore.fake';
import { createDiskDatabaseFile } from '../../../dev/node/databaseFile';
import { addTreatment } from '../../../test/builders';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { purgeBatches } from './purgeRecords';

const directory = mkdtempSync(path.join(tmpdir(), 'onrecord-purge-'));

afterAll(() => rmSync(directory, { recursive: true }));

function listFilesContaining(text: string): string[] {
  return readdirSync(directory).filter((fileName) =>
    readFileSync(path.join(directory, fileName)).includes(text),
  );
}

test('leaves no purged text in the database file or its write-ahead log', async () => {
  const databaseFile = createDiskDatabaseFile(path.join(directory, 'onrecord.db'));
  const database = await createTestDatabase({ databaseFile });
  const id = await addTreatment(database, { name: 'Adalimumab' });
  const batchId = await database.write((session) => deleteRecord(session, 'treatment', id));
  expect(listFilesContaining('Adalimumab')).not.toEqual([]);

  await purgeBatches({ database, fileStore: createFakeFileStore() }, [batchId]);

  expect(listFilesContaining('Adalimumab')).toEqual([]);
  await database.close();
});
