import { deleteRecord } from '@/database/deletionBatch';
import { listOpenDeadlines } from '@/database/openDeadlines';
import { getRecord, updateRecord } from '@/database/records';
import { createReminder } from '@/database/reminders';
import { listTimelinePage } from '@/database/timeline';

import { addRecordTree } from '../../../test/addRecordTree';
import { addTreatment } from '../../../test/builders';
import { ARCHIVE_IDS, createMinimalArchive } from '../../../test/createMinimalArchive';
import { createTransferFixture, type TransferFixture } from '../../../test/createTransferFixture';
import { dumpDatabase } from '../../../test/dumpDatabase';

const LATER = '2027-01-10T00:00:00Z';

let app: TransferFixture;

beforeEach(async () => {
  app = await createTransferFixture();
});

describe('over the minimal archive', () => {
  beforeEach(() => app.importJson(createMinimalArchive({ treatment: { notes: 'Local note' } })));

  test.each([
    ['a newer record wins', '2026-11-20T12:00:01Z', 'Renamed'],
    ['a tie keeps the local record', '2026-11-20T12:00:00.000Z', 'Dupilumab'],
    ['timestamps are compared as instants', '2026-11-20T20:00:00+09:00', 'Dupilumab'],
    ['a record without updatedAt never overwrites', undefined, 'Dupilumab'],
  ])('%s', async (_description, updatedAt, expectedName) => {
    await app.importJson(createMinimalArchive({ treatment: { name: 'Renamed', updatedAt } }));

    expect((await app.readArchive()).treatments[0]?.name).toBe(expectedName);
  });

  test.each([
    ['an absent key keeps the local value', undefined, 'Local note'],
    ['null empties the local value', null, null],
  ])('%s', async (_description, notes, expectedNotes) => {
    await app.importJson(createMinimalArchive({ treatment: { notes, updatedAt: LATER } }));

    expect((await app.readArchive()).treatments[0]?.notes).toBe(expectedNotes);
  });

  test('updated text is searchable', async () => {
    const communication = { summary: 'Peer review booked.', updatedAt: LATER };

    await app.importJson(createMinimalArchive({ communication }));

    const page = await app.database.read((session) =>
      listTimelinePage(session, { searchText: 'peer' }),
    );
    expect(page.events).toMatchObject([{ id: ARCHIVE_IDS.communication }]);
  });

  test('a record that the file lacks or marks as deleted stays', async () => {
    const { denials, attachments } = await app.readArchive();

    await app.importJson({
      ...createMinimalArchive({ denial: { deletedAt: LATER } }),
      attachments: [],
    });

    expect(await app.readArchive()).toMatchObject({ denials, attachments });
  });

  test('a new status without history is added to the local history', async () => {
    const request = { status: 'approved', approvedFrom: '2027-01-09', updatedAt: LATER };

    await app.importJson(createMinimalArchive({ request }));

    const statuses = (await app.readArchive()).statusChanges.map(({ status }) => status);
    expect(statuses.sort()).toEqual(['approved', 'denied']);
  });

  test('an approval without history closes the deadline of a denial that the file lacks', async () => {
    const request = { status: 'approved', approvedFrom: '2026-10-01', updatedAt: LATER };

    await app.importJson({ ...createMinimalArchive({ request }), denials: [] });

    expect(await app.database.read(listOpenDeadlines)).toEqual([]);
  });

  test('a newer history with no change in common removes none', async () => {
    const change = {
      id: ARCHIVE_IDS.other,
      requestId: ARCHIVE_IDS.request,
      status: 'withdrawn',
      changedOn: '2027-01-09',
    };
    const request = { status: 'withdrawn', updatedAt: LATER };

    await app.importJson({ ...createMinimalArchive({ request }), statusChanges: [change] });

    const statuses = (await app.readArchive()).statusChanges.map(({ status }) => status);
    expect(statuses.sort()).toEqual(['denied', 'withdrawn']);
  });

  test('a communication follows its request to another treatment', async () => {
    const treatmentId = await addTreatment(app.database);

    await app.importJson(createMinimalArchive({ request: { treatmentId, updatedAt: LATER } }));

    expect((await app.readArchive()).communications).toMatchObject([{ treatmentId }]);
  });

  test('a new record restores its deleted parent', async () => {
    await app.database.write((session) => deleteRecord(session, 'request', ARCHIVE_IDS.request));
    const { denials } = createMinimalArchive({ denial: { id: ARCHIVE_IDS.other } });

    await app.importJson({ schemaVersion: 1, denials });

    expect((await app.readArchive()).requests).toHaveLength(1);
  });
});

describe('over local records with a file', () => {
  let ids: Awaited<ReturnType<typeof addRecordTree>>;

  beforeEach(async () => {
    ids = await addRecordTree(app.database);
    await app.fileStore.write(app.fileStore.getStoredUri('letter.pdf'), 'letter');
  });

  test('an edit, a reminder and a file survive importing an older archive twice', async () => {
    await app.database.write(async (session) => {
      await updateRecord(session, 'case', ids.case, { dueOn: '2027-02-01' });
      await createReminder(session, {
        deadline: { ownerId: ids.case, kind: 'case_due' },
        leadDays: 3,
      });
    });
    const archive = await app.exportArchive();
    await app.database.write((session) =>
      updateRecord(session, 'communication', ids.communication, { summary: 'Edited' }),
    );
    const contentBefore = await dumpDatabase(app.database);

    await app.importContent(archive);
    await app.importContent(archive);

    expect(await dumpDatabase(app.database)).toEqual(contentBefore);
    expect(await app.fileStore.listStored()).toEqual(['letter.pdf']);
  });

  test('records in Recently Deleted are restored with their files', async () => {
    const archive = await app.exportArchive();
    const contentBefore = await dumpDatabase(app.database);
    await app.database.write((session) => deleteRecord(session, 'treatment', ids.treatment));

    const result = await app.importContent(archive);

    expect(result).toMatchObject({ counts: { restored: { attachment: 1 } }, missingFileCount: 0 });
    expect(await dumpDatabase(app.database)).toEqual(contentBefore);
  });

  test('a newer attachment changes the name but not the file', async () => {
    const archive = await app.readArchive();
    const changes = { fileName: 'Renamed.pdf', bytes: 7, updatedAt: '2027-02-01T00:00:00Z' };

    await app.importJson({ ...archive, attachments: [{ ...archive.attachments[0], ...changes }] });

    expect(
      await app.database.read((session) => getRecord(session, 'attachment', ids.attachment)),
    ).toMatchObject({ fileName: 'Renamed.pdf', bytes: 1024, localPath: 'letter.pdf' });
  });

  test('an export omits a deleted record and the links to it', async () => {
    await app.database.write((session) => deleteRecord(session, 'denial', ids.denial));

    expect(JSON.stringify(await app.readArchive())).not.toContain(ids.denial);
  });
});
