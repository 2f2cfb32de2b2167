import { listOpenDeadlines } from '@/database/openDeadlines';
import { updateRecord } from '@/database/records';
import { getRequestDetail } from '@/database/requestDetail';
import { changeRequestStatus, undoLastStatusChange } from '@/database/requestStatus';
import type { RecordedStatus } from '@/domain/requestStatus';

import { ARCHIVE_IDS, createMinimalArchive } from '../../../test/createMinimalArchive';
import { createTransferFixture } from '../../../test/createTransferFixture';

const REQUEST_ID = ARCHIVE_IDS.request;
const PERIOD = { approvedFrom: '2027-01-11', approvedUntil: '2027-06-30' };

const SUBMITTED_ARCHIVE = {
  ...createMinimalArchive({ request: { status: 'submitted' } }),
  denials: [],
};

/** An installation that imported one request, which is denied unless `archive` says otherwise. */
async function createPhone(archive: object = createMinimalArchive()) {
  const app = await createTransferFixture();
  await app.importJson(archive);
  const { read, write } = app.database;
  const readDetail = () => read((session) => getRequestDetail(session, REQUEST_ID));

  return {
    ...app,
    readRequest: async () => (await readDetail()).request,
    listStatuses: async () => (await readDetail()).history.map(({ status }) => status),
    listDeadlineKinds: async () => (await read(listOpenDeadlines)).map(({ kind }) => kind),
    changeStatus: (status: RecordedStatus) =>
      write((session) =>
        changeRequestStatus(session, REQUEST_ID, { status, changedOn: '2027-01-11', ...PERIOD }),
      ),
    undoStatus: () => write((session) => undoLastStatusChange(session, REQUEST_ID)),
    editNotes: (notes: string) =>
      write((session) => updateRecord(session, 'request', REQUEST_ID, { notes })),
  };
}

type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Each edit on `later` is newer than every edit on `earlier`. */
async function createPhones(archive?: object) {
  const [earlier, later] = [await createPhone(archive), await createPhone(archive)];
  later.clock.advanceBy(60_000);
  return { earlier, later };
}

async function importPhone(source: Phone, destination: Phone): Promise<Phone> {
  await destination.importContent(await source.exportArchive());
  return destination;
}

describe.each([
  ['a newer archive', (earlier: Phone, later: Phone) => importPhone(later, earlier)],
  ['an older archive', (earlier: Phone, later: Phone) => importPhone(earlier, later)],
])('importing %s', (_description, mergePhones) => {
  test('keeps the appeal deadline of an undone approval open', async () => {
    const { earlier, later } = await createPhones();
    await earlier.changeStatus('approved');
    await importPhone(earlier, later);
    await later.undoStatus();

    const merged = await mergePhones(earlier, later);

    expect(await merged.listDeadlineKinds()).toEqual(['appeal_deadline']);
  });

  test('keeps an approval undone although the other phone edited the request later', async () => {
    const { earlier, later } = await createPhones();
    await earlier.changeStatus('approved');
    await importPhone(earlier, later);
    await earlier.undoStatus();
    await later.editNotes('Later note');

    const merged = await mergePhones(earlier, later);

    expect(await merged.readRequest()).toMatchObject({ status: 'denied', approvedUntil: null });
  });

  test('keeps an approval that the newer request lacks, with its period', async () => {
    const { earlier, later } = await createPhones();
    await earlier.changeStatus('approved');
    await later.editNotes('Later note');

    const merged = await mergePhones(earlier, later);

    const expectedRequest = { status: 'approved', notes: 'Later note', ...PERIOD };
    expect(await merged.readRequest()).toMatchObject(expectedRequest);
  });

  test('keeps the changes of both phones in the order of their creation', async () => {
    const { earlier, later } = await createPhones();
    await earlier.changeStatus('approved');
    await later.changeStatus('withdrawn');

    const merged = await mergePhones(earlier, later);

    expect(await merged.listStatuses()).toEqual(['denied', 'approved', 'withdrawn']);
  });

  test('keeps an approval and its period although the other phone chose Pending later', async () => {
    const { earlier, later } = await createPhones(SUBMITTED_ARCHIVE);
    await earlier.changeStatus('approved');
    await later.changeStatus('pending');

    const merged = await mergePhones(earlier, later);

    expect(await merged.readRequest()).toMatchObject({ status: 'approved', ...PERIOD });
  });

  test('orders a later Pending of the other phone before the decision', async () => {
    const { earlier, later } = await createPhones(SUBMITTED_ARCHIVE);
    await earlier.changeStatus('approved');
    await later.changeStatus('pending');

    const merged = await mergePhones(earlier, later);

    expect(await merged.listStatuses()).toEqual(['submitted', 'pending', 'approved']);
  });

  test('lets Undo return to the change of the other phone', async () => {
    const { earlier, later } = await createPhones();
    await earlier.changeStatus('approved');
    await later.changeStatus('withdrawn');
    const merged = await mergePhones(earlier, later);

    await merged.undoStatus();

    expect((await merged.readRequest()).status).toBe('approved');
  });

  test('lets Undo keep the submitted date when both phones submitted', async () => {
    const archive = { ...createMinimalArchive({ request: { status: 'draft' } }), denials: [] };
    const { earlier, later } = await createPhones(archive);
    await earlier.changeStatus('submitted');
    await later.changeStatus('submitted');
    const merged = await mergePhones(earlier, later);

    await merged.undoStatus();

    expect((await merged.readRequest()).submittedOn).toBe('2027-01-11');
  });
});

test('a phone that chose Pending late gets the same history from the merged archive', async () => {
  const { earlier, later } = await createPhones(SUBMITTED_ARCHIVE);
  await earlier.changeStatus('approved');
  await later.changeStatus('pending');
  await importPhone(later, earlier);

  await importPhone(earlier, later);

  expect(await later.readArchive()).toMatchObject({
    requests: [{ status: 'approved', ...PERIOD }],
    statusChanges: expect.arrayContaining((await earlier.readArchive()).statusChanges),
  });
});

test('ordering an approval after a late Pending does not override its later undo', async () => {
  const { earlier, later } = await createPhones(SUBMITTED_ARCHIVE);
  await earlier.changeStatus('approved');
  await later.changeStatus('pending');
  await importPhone(earlier, later);
  earlier.clock.advanceBy(1000);
  await earlier.undoStatus();

  await importPhone(earlier, later);

  expect(await later.listStatuses()).toEqual(['submitted', 'pending']);
});

test('an older request that supplies the status counts as updated', async () => {
  const { earlier, later } = await createPhones();
  await earlier.changeStatus('approved');
  await later.editNotes('Later note');

  const { counts } = await later.importContent(await earlier.exportArchive());

  expect(counts.updated).toEqual({ request: 1 });
});

describe('after an inferred approval is undone', () => {
  const createApprovedArchive = (updatedAt: string) =>
    createMinimalArchive({ request: { status: 'approved', ...PERIOD, updatedAt } });
  let phone: Phone;

  beforeEach(async () => {
    phone = await createPhone();
    await phone.importJson(createApprovedArchive('2027-01-10T00:00:00Z'));
    await phone.undoStatus();
  });

  test('the same archive leaves it undone', async () => {
    await phone.importJson(createApprovedArchive('2027-01-10T00:00:00Z'));

    expect(await phone.listStatuses()).toEqual(['denied']);
  });

  test('a newer archive without history adds another approval', async () => {
    await phone.importJson(createApprovedArchive('2027-01-12T00:00:00Z'));

    const { statusChanges } = await phone.readArchive();
    expect(statusChanges.filter(({ status }) => status === 'approved')).toHaveLength(2);
  });
});
