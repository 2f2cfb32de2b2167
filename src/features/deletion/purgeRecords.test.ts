import { millisecondsInDay } from 'date-fns/constants';

import { deleteRecord } from '@/database/deletionBatch';
import { listDeletedBatches } from '@/database/deletionList';
import { restoreBatch } from '@/database/deletionRestore';
import { saveDraft } from '@/database/drafts';
import { createMetadata } from '@/database/records';
import { reminders } from '@/database/schema';
import type { RecordType } from '@/domain/record';

import { addRecordTree } from '../../../test/addRecordTree';
import {
  createStorageDependencies,
  type StorageDependencies,
} from '../../../test/createStorageDependencies';
import { dumpDatabase } from '../../../test/dumpDatabase';
import { purgeExpiredRecords } from './purgeExpiredRecords';
import { deleteAllData, purgeBatches } from './purgeRecords';

const STORED_PATHS = ['letter.pdf', 'letter-thumbnail.jpg', 'scan-page.jpg'];

let dependencies: StorageDependencies;
let ids: Record<RecordType, string>;

beforeEach(async () => {
  dependencies = await createStorageDependencies();
  const { database, fileStore } = dependencies;
  ids = await addRecordTree(database);
  await database.write(async (session) => {
    const filePaths = ['scan-page.jpg'];
    await saveDraft(session, { key: 'scan', ownerId: ids.request, content: {}, filePaths });
    await session.orm.insert(reminders).values({
      ...createMetadata(session),
      ownerType: 'denial',
      ownerId: ids.denial,
      deadlineKind: 'appeal_deadline',
      dueOn: '2027-01-16',
      leadDays: 1,
      fireAt: '2027-01-15T14:00:00.000Z',
      active: true,
    });
  });
  for (const path of STORED_PATHS) await fileStore.write(fileStore.getStoredUri(path), 'content');
  await fileStore.write(fileStore.createTemporaryUri('Denial letter.pdf'), 'content');
});

function deleteByType(recordType: RecordType): Promise<string> {
  return dependencies.database.write((session) =>
    deleteRecord(session, recordType, ids[recordType]),
  );
}

async function listAllRows(): Promise<unknown[]> {
  return Object.values(await dumpDatabase(dependencies.database)).flat();
}

describe.each([
  ['purgeBatches', async () => purgeBatches(dependencies, [await deleteByType('treatment')])],
  ['deleteAllData', () => deleteAllData(dependencies)],
])('%s', (_name, purge) => {
  test('removes records, status changes, drafts and reminders', async () => {
    await purge();
    expect(await listAllRows()).toEqual([]);
  });

  test('removes attachments, thumbnails and the files of drafts', async () => {
    await purge();
    expect(await dependencies.fileStore.listStored()).toEqual([]);
  });

  test('removes cached copies', async () => {
    await purge();
    expect(dependencies.fileStore.listCached()).toEqual([]);
  });

  test('reports a file that remains', async () => {
    jest.spyOn(dependencies.fileStore, 'remove').mockRejectedValueOnce(new Error('I/O error'));
    expect(await purge()).toBe('files_remain');
  });

  test('removes the other files when one removal fails', async () => {
    jest.spyOn(dependencies.fileStore, 'remove').mockRejectedValueOnce(new Error('I/O error'));
    await purge();
    expect(await dependencies.fileStore.listStored()).toHaveLength(1);
  });

  test('reports a cache that remains', async () => {
    jest.spyOn(dependencies.fileStore, 'clearCache').mockRejectedValue(new Error('I/O error'));
    expect(await purge()).toBe('files_remain');
  });
});

test('purgeBatches keeps the files of other records', async () => {
  await purgeBatches(dependencies, [await deleteByType('denial')]);
  expect(await dependencies.fileStore.listStored()).toEqual(['scan-page.jpg']);
});

test('deleteAllData removes the copy of a damaged database', async () => {
  const removeDamagedCopies = jest.spyOn(dependencies.databaseFile, 'removeDamagedCopies');
  await deleteAllData(dependencies);
  expect(removeDamagedCopies).toHaveBeenCalled();
});

describe('purgeExpiredRecords', () => {
  test.each([
    ['keeps a record for 30 days', 30 * millisecondsInDay, 1],
    ['purges a record after 30 days', 30 * millisecondsInDay + 1, 0],
  ])('%s', async (_title, age, expectedBatchCount) => {
    await deleteByType('treatment');
    dependencies.clock.advanceBy(age);
    await purgeExpiredRecords(dependencies);
    expect(await dependencies.database.read(listDeletedBatches)).toHaveLength(expectedBatchCount);
  });

  test('keeps a call that was restored from a deleted treatment, and its parents', async () => {
    const rowsBefore = await listAllRows();
    const callBatchId = await deleteByType('communication');
    await deleteByType('treatment');
    await dependencies.database.write((session) => restoreBatch(session, callBatchId));

    dependencies.clock.advanceBy(31 * millisecondsInDay);
    await purgeExpiredRecords(dependencies);

    expect(await listAllRows()).toEqual(rowsBefore);
  });
});
