import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';

import { OWNER_TYPES, RECORD_TYPES, type RecordType } from '@/domain/record';
import { REFERENCE_OWNER_TYPES } from '@/domain/reference';

import { createFakeClock, type FakeClock } from '../../dev/clock.fake';
import { addRecordTree } from '../../test/addRecordTree';
import { addAttachment, addCommunication, addReference, addRequest } from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import type { Database } from './database';
import { deleteRecord } from './deletionBatch';
import { listDeletedBatches } from './deletionList';
import { listExpiredBatchIds, purgeBatch } from './deletionPurge';
import { restoreBatch } from './deletionRestore';
import { listParentKeys, RECORD_TABLES } from './hierarchy';

const ACTIONS = ['create', 'delete', 'restore', 'purge', 'purge_expired'] as const;

/** `index` selects the target among the candidates. `dayCount` is negative for a clock reset. */
interface Step {
  action: (typeof ACTIONS)[number];
  index: number;
  dayCount: number;
}

interface StoredRecord {
  recordType: RecordType;
  id: string;
  isLive: boolean;
  parentIds: string[];
}

const stepsArbitrary = fc.array(
  fc.record<Step>({
    action: fc.constantFrom(...ACTIONS, 'delete', 'delete'),
    index: fc.nat(999),
    dayCount: fc.integer({ min: -3, max: 12 }),
  }),
  { minLength: 10, maxLength: 30 },
);

/** Random ids would change the order of the batches, and with it the seeded sequence. */
function createSequentialIds(): () => string {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}

function listRecords(database: Database): Promise<StoredRecord[]> {
  return database.read(async ({ orm }) => {
    const records: StoredRecord[] = [];
    for (const recordType of RECORD_TYPES) {
      for (const row of await orm.select().from(RECORD_TABLES[recordType])) {
        const parentIds = listParentKeys(recordType, row).map(({ id }) => id);
        records.push({ recordType, id: row.id, isLive: row.deletedAt === null, parentIds });
      }
    }
    return records;
  });
}

async function addChildren(database: Database, { recordType, id }: StoredRecord): Promise<void> {
  if (recordType === 'treatment') {
    await addRequest(database, id);
    await addCommunication(database, id);
  }
  const attachmentOwnerType = OWNER_TYPES.find((type) => type === recordType);
  if (attachmentOwnerType) {
    await addAttachment(database, { ownerType: attachmentOwnerType, ownerId: id });
  }
  const referenceOwnerType = REFERENCE_OWNER_TYPES.find((type) => type === recordType);
  if (referenceOwnerType) {
    await addReference(database, { ownerType: referenceOwnerType, ownerId: id });
  }
}

async function runStep(
  database: Database,
  clock: FakeClock,
  step: Step,
  records: StoredRecord[],
): Promise<void> {
  clock.advanceBy(step.dayCount * millisecondsInDay);
  const liveRecords = records.filter(({ isLive }) => isLive);
  const batches = await database.read(listDeletedBatches);
  const record = liveRecords[step.index % liveRecords.length];
  const batch = batches[step.index % batches.length];

  if (step.action === 'create') {
    await (record ? addChildren(database, record) : addRecordTree(database));
    return;
  }
  await database.write(async (session) => {
    if (step.action === 'delete' && record) {
      await deleteRecord(session, record.recordType, record.id);
    }
    if (step.action === 'restore' && batch) await restoreBatch(session, batch.id);
    if (step.action === 'purge' && batch) await purgeBatch(session, batch.id);
    if (step.action === 'purge_expired') {
      for (const batchId of await listExpiredBatchIds(session)) await purgeBatch(session, batchId);
    }
  });
}

function findViolations(before: StoredRecord[], after: StoredRecord[]) {
  const findAfter = (id: string) => after.find((record) => record.id === id);
  return {
    liveUnderDeletedParent: after.filter(
      ({ isLive, parentIds }) => isLive && parentIds.some((id) => !findAfter(id)?.isLive),
    ),
    withoutParent: after.filter(({ parentIds }) => parentIds.some((id) => !findAfter(id))),
    removedWhileLive: before.filter(({ isLive, id }) => isLive && !findAfter(id)),
  };
}

test('keeps the record hierarchy intact through any sequence of operations', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const clock = createFakeClock();
    const database = await createTestDatabase({ clock, createId: createSequentialIds() });
    await addRecordTree(database);
    await addRecordTree(database);
    for (const step of steps) {
      const before = await listRecords(database);
      await runStep(database, clock, step, before);
      expect(findViolations(before, await listRecords(database))).toEqual({
        liveUnderDeletedParent: [],
        withoutParent: [],
        removedWhileLive: [],
      });
    }
    await database.close();
  });
  await fc.assert(property, { seed: 20270111, numRuns: 40 });
}, 120_000);
