import { CapReachedError } from '@/domain/caps';
import { RECORD_TYPES, RecordNotFoundError, type RecordType } from '@/domain/record';

import { createFakeClock, type FakeClock } from '../../dev/clock.fake';
import { addRecordTree } from '../../test/addRecordTree';
import { addCommunication, addRequest, addTreatment } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import { dumpDatabase } from '../../test/dumpDatabase';
import type { Database } from './database';
import { deleteRecord } from './deletionBatch';
import { listDeletedBatches } from './deletionList';
import { purgeBatch } from './deletionPurge';
import { restoreBatch, restoreBatchWithinCaps } from './deletionRestore';
import { findRecord } from './records';

let clock: FakeClock;
let isPro: boolean;
let database: Database;
let ids: Record<RecordType, string>;

beforeEach(async () => {
  clock = createFakeClock();
  isPro = true;
  database = await createTestDatabase({ clock, isPro: async () => isPro });
  ids = await addRecordTree(database);
});

function deleteByType(recordType: RecordType): Promise<string> {
  return database.write((session) => deleteRecord(session, recordType, ids[recordType]));
}

function findByType<Type extends RecordType>(recordType: Type) {
  return database.read((session) => findRecord(session, recordType, ids[recordType]));
}

async function listLiveTypes(): Promise<RecordType[]> {
  const records = await Promise.all(RECORD_TYPES.map(findByType));
  return RECORD_TYPES.filter((_recordType, index) => records[index] !== null);
}

describe('deleteRecord', () => {
  it.each<[RecordType, RecordType[]]>([
    ['treatment', []],
    ['request', ['treatment']],
    ['denial', ['treatment', 'request', 'case', 'communication', 'reference']],
    ['communication', ['treatment', 'request', 'denial', 'case', 'attachment']],
  ])('deletes a %s with its descendants', async (recordType, expectedLiveTypes) => {
    await deleteByType(recordType);
    expect(await listLiveTypes()).toEqual(expectedLiveTypes);
  });

  test('rejects a record that is already deleted', async () => {
    await deleteByType('request');
    await expect(deleteByType('denial')).rejects.toThrow(RecordNotFoundError);
  });
});

describe('restoreBatch', () => {
  test.each(RECORD_TYPES)('reverses the deletion of a %s exactly', async (recordType) => {
    const before = await dumpDatabase(database);
    clock.advanceBy(60_000);
    const batchId = await deleteByType(recordType);
    await database.write((session) => restoreBatch(session, batchId));
    expect(await dumpDatabase(database)).toEqual(before);
  });

  test('leaves a child that was deleted earlier', async () => {
    await deleteByType('case');
    const batchId = await deleteByType('treatment');
    await database.write((session) => restoreBatch(session, batchId));
    expect(await listLiveTypes()).toEqual(RECORD_TYPES.filter((type) => type !== 'case'));
  });

  test('restores the whole batch of each deleted parent', async () => {
    const batchId = await deleteByType('attachment');
    await deleteByType('request');
    await deleteByType('treatment');
    await database.write((session) => restoreBatch(session, batchId));
    expect(await listLiveTypes()).toEqual(RECORD_TYPES);
  });
});

describe('restoreBatchWithinCaps', () => {
  test('restores up to the cap', async () => {
    isPro = false;
    const batchId = await deleteByType('treatment');
    await database.write((session) => restoreBatchWithinCaps(session, batchId));
    expect(await listLiveTypes()).toEqual(RECORD_TYPES);
  });

  test('counts the parents that the restore needs', async () => {
    const batchId = await deleteByType('denial');
    await deleteByType('request');
    await addRequest(database, ids.treatment);
    isPro = false;
    await expect(
      database.write((session) => restoreBatchWithinCaps(session, batchId)),
    ).rejects.toEqual(new CapReachedError('request'));
  });

  test('restores an uncapped record while other types exceed their caps', async () => {
    await addTreatment(database);
    isPro = false;
    const batchId = await deleteByType('denial');
    await database.write((session) => restoreBatchWithinCaps(session, batchId));
    expect(await findByType('denial')).not.toBeNull();
  });
});

describe('listDeletedBatches', () => {
  test('lists one deletion as one batch with its descendant counts', async () => {
    await addCommunication(database, ids.treatment);
    await deleteByType('treatment');
    const batches = await database.read(listDeletedBatches);
    expect(batches).toMatchObject([{ root: { row: { id: ids.treatment } }, daysLeft: 30 }]);
    expect(batches[0]?.descendantCounts).toContainEqual({ recordType: 'communication', count: 2 });
  });

  test('lists the most recent deletion first', async () => {
    await deleteByType('denial');
    clock.advanceBy(1000);
    await deleteByType('reference');
    const batches = await database.read(listDeletedBatches);
    expect(batches.map(({ root }) => root.recordType)).toEqual(['reference', 'denial']);
  });

  test('lists the ancestors from the parent to the treatment', async () => {
    await deleteByType('reference');
    const [batch] = await database.read(listDeletedBatches);
    const ancestorTypes = batch?.ancestors.map(({ recordType }) => recordType);
    expect(ancestorTypes).toEqual(['communication', 'request', 'treatment']);
  });

  test.each([
    ['2027-01-12T14:59:00Z', 30],
    ['2027-01-12T15:00:00Z', 29],
    ['2027-02-10T14:59:00Z', 1],
    ['2027-03-01T00:00:00Z', 0],
  ])('at %s counts %i days left', async (now, daysLeft) => {
    await deleteByType('case');
    clock.setNow(now);
    expect(await database.read(listDeletedBatches)).toMatchObject([{ daysLeft }]);
  });
});

describe('purgeBatch', () => {
  test('also purges descendants that were deleted earlier', async () => {
    await deleteByType('attachment');
    const batchId = await deleteByType('request');
    await database.write((session) => purgeBatch(session, batchId));
    expect(await database.read(listDeletedBatches)).toEqual([]);
  });

  test('keeps the appeal of a purged denial', async () => {
    const batchId = await deleteByType('denial');
    await database.write((session) => purgeBatch(session, batchId));
    expect(await findByType('case')).toMatchObject({ denialId: null });
  });

  test('keeps the renewal of a purged request', async () => {
    const renewalId = await addRequest(database, ids.treatment, { previousRequestId: ids.request });
    const batchId = await deleteByType('request');
    await database.write((session) => purgeBatch(session, batchId));
    const renewal = await database.read((session) => findRecord(session, 'request', renewalId));
    expect(renewal).toMatchObject({ previousRequestId: null });
  });
});

test('creates one record from two simultaneous saves at a cap', async () => {
  await deleteByType('treatment');
  isPro = false;
  const results = await Promise.allSettled([addTreatment(database), addTreatment(database)]);
  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected', reason: new CapReachedError('treatment') },
  ]);
});
