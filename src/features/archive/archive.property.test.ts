import fc from 'fast-check';

import { deleteRecord } from '@/database/deletionBatch';
import { updateRecord } from '@/database/records';
import { changeRequestStatus, undoLastStatusChange } from '@/database/requestStatus';
import type { Archive } from '@/domain/archive';
import { longTextSchema, removeNullCharacters } from '@/domain/fieldSchemas';
import { listNextStatuses } from '@/domain/requestStatus';

import { addRecordTree } from '../../../test/addRecordTree';
import { addCommunication, addDenial, addRequest } from '../../../test/builders';
import { createTransferFixture, type TransferFixture } from '../../../test/createTransferFixture';
import { dumpDatabase } from '../../../test/dumpDatabase';

const PARAMETERS = { seed: 20270111, numRuns: 40 };
const TIMEOUT_MS = 120_000;

interface StepContext {
  database: TransferFixture['database'];
  request: Archive['requests'][number];
  text: string;
  choice: number;
}

const STEPS = {
  addTree: ({ database }: StepContext) => addRecordTree(database),
  renew: ({ database, request }: StepContext) =>
    addRequest(database, request.treatmentId, { previousRequestId: request.id }),
  deny: ({ database, request, text }: StepContext) =>
    addDenial(database, request.id, {
      decidedOn: '2027-01-11',
      originalWording: removeNullCharacters(text),
    }),
  call: ({ database, request }: StepContext) =>
    addCommunication(database, request.treatmentId, { requestId: request.id }),
  edit: ({ database, request, text }: StepContext) =>
    database.write((session) =>
      updateRecord(session, 'request', request.id, { notes: longTextSchema.parse(text) }),
    ),
  async changeStatus({ database, request, choice }: StepContext) {
    const statuses = listNextStatuses(request.status);
    const status = statuses[choice % statuses.length];
    const dates = { changedOn: '2027-01-11', approvedFrom: null, approvedUntil: '2027-06-30' };
    if (!status) return;
    await database.write((session) =>
      changeRequestStatus(session, request.id, { status, ...dates }),
    );
  },
  undoStatus: ({ database, request }: StepContext) =>
    database.write((session) => undoLastStatusChange(session, request.id)),
  async deleteNewTree({ database }: StepContext) {
    const { request } = await addRecordTree(database);
    await database.write((session) => deleteRecord(session, 'request', request));
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[])),
  choice: fc.nat(),
  text: fc.string({ unit: 'binary' }),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 12, size: 'max' });
type Steps = typeof stepsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runSteps(app: TransferFixture, steps: Steps): Promise<void> {
  for (const { name, choice, text } of steps) {
    app.clock.advanceBy(1000);
    const { requests } = await app.readArchive();
    const request = requests[choice % requests.length];
    if (request) await STEPS[name]({ database: app.database, request, text, choice });
  }
}

/** Sequential ids keep a run independent of anything but the seed. */
async function createApp(steps: Steps, idPrefix: string): Promise<TransferFixture> {
  const app = await createTransferFixture(createIdSequence(idPrefix));
  await addRecordTree(app.database);
  await runSteps(app, steps);
  return app;
}

function createIdSequence(prefix: string) {
  let count = 0;
  return () => `${prefix}0000000-0000-4000-8000-${String((count += 1)).padStart(12, '0')}`;
}

async function importIntoEmptyApp(...archives: Uint8Array[]): Promise<TransferFixture> {
  const app = await createTransferFixture();
  for (const archive of archives) await app.importContent(archive);
  return app;
}

jest.setTimeout(TIMEOUT_MS);

test('export then import is the identity', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const source = await createApp(steps, 'a');

    const destination = await importIntoEmptyApp(await source.exportArchive());

    destination.clock.setNow(source.clock.getNow());
    expect(await destination.readArchive()).toEqual(await source.readArchive());
  });

  await fc.assert(property, PARAMETERS);
});

test('importing twice equals importing once', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const archive = await (await createApp(steps, 'a')).exportArchive();

    const once = await importIntoEmptyApp(archive);
    const twice = await importIntoEmptyApp(archive, archive);

    expect(await dumpDatabase(twice.database)).toEqual(await dumpDatabase(once.database));
  });

  await fc.assert(property, PARAMETERS);
});

test('the archives of two diverged phones give the same records in either order', async () => {
  const arbitraries = [stepsArbitrary, stepsArbitrary, stepsArbitrary] as const;
  const property = fc.asyncProperty(...arbitraries, async (commonSteps, stepsOfA, stepsOfB) => {
    const phoneA = await createApp(commonSteps, 'a');
    const phoneB = await createTransferFixture(createIdSequence('b'));
    await phoneB.importContent(await phoneA.exportArchive());
    // Half a step apart, so that no `updatedAt` ties.
    phoneB.clock.setNow(new Date(phoneA.clock.getNow().getTime() + 500));
    await runSteps(phoneA, stepsOfA);
    await runSteps(phoneB, stepsOfB);
    const [archiveA, archiveB] = [await phoneA.exportArchive(), await phoneB.exportArchive()];

    const forward = await importIntoEmptyApp(archiveA, archiveB);
    const backward = await importIntoEmptyApp(archiveB, archiveA);

    expect(await dumpDatabase(forward.database)).toEqual(await dumpDatabase(backward.database));
  });

  await fc.assert(property, PARAMETERS);
});
