import { getTableColumns } from 'drizzle-orm';

import { RECORD_TABLES } from '@/database/hierarchy';
import { updateRecord } from '@/database/records';
import { createReminder } from '@/database/reminders';
import { undoLastStatusChange } from '@/database/requestStatus';
import { reminders, statusChanges } from '@/database/schema';

import { addRecordTree } from '../../../test/addRecordTree';
import { addDenial, addRequest, addTreatment } from '../../../test/builders';
import { createTransferFixture, type TransferFixture } from '../../../test/createTransferFixture';

const TABLES = [...Object.values(RECORD_TABLES), statusChanges, reminders];

/** The columns that an archive leaves out. A new column must be archived or listed here. */
const EXCLUDED_FIELDS = [
  'deletedAt',
  'deletionBatchId',
  'localPath',
  'thumbnailPath',
  'notificationId',
  'recognizedText',
];

function listComparedFields(table: (typeof TABLES)[number]): string[] {
  return Object.keys(getTableColumns(table)).filter((field) => !EXCLUDED_FIELDS.includes(field));
}

/** Returns the values of each compared column of each table, in the order of the ids. */
function readColumns({ database }: TransferFixture) {
  return database.read(async ({ orm }) => {
    const columns: { field: string; values: unknown[] }[] = [];
    for (const table of TABLES) {
      const rows: Record<string, unknown>[] = await orm.select().from(table).orderBy(table.id);
      for (const field of listComparedFields(table)) {
        columns.push({ field, values: rows.map((row) => row[field]) });
      }
    }
    return columns;
  });
}

async function fillEveryColumn({ database }: TransferFixture): Promise<void> {
  const ids = await addRecordTree(database);
  const previousRequestId = await addRequest(database, ids.treatment);
  const instant = '2026-12-24T18:30:15.250Z';

  await database.write(async (session) => {
    await undoLastStatusChange(session, ids.request);
    await updateRecord(session, 'treatment', ids.treatment, {
      patientName: 'Zoë',
      prescriber: 'Dr. Ruiz',
      notes: 'Line 1\nLine 2',
    });
    await updateRecord(session, 'request', ids.request, {
      previousRequestId,
      decisionDueOn: '2026-11-18',
      approvedFrom: '2026-11-19',
      approvedUntil: '2027-11-19',
      planType: 'tricare',
      memberId: 'XH 4410',
      insurerPhone: '800-555-0142',
      notes: 'Expedited',
    });
    await updateRecord(session, 'denial', ids.denial, {
      originalWording: '  Dose ≥ 40 mg\r\n\t"不承認"  ',
      appealDeadline: '2027-01-16',
      isPartial: true,
      appealWaivedAt: instant,
    });
    await updateRecord(session, 'case', ids.case, {
      level: 'external',
      filedOn: '2026-12-01',
      dueOn: '2027-02-01',
      decidedOn: '2026-12-20',
      deliveryMethod: 'Fax',
      stepDrug: 'Methotrexate',
      trialStart: '2026-03-02',
      trialEnd: '2026-07-20',
      stepResult: 'Nausea',
      notes: '14 pages',
    });
    await updateRecord(session, 'communication', ids.communication, {
      contactName: 'Ana',
      contactRole: 'Appeals desk',
      contactPhone: '800-555-0143',
      followUpOn: '2027-01-15',
      followUpCompletedAt: instant,
    });
    await createReminder(session, {
      deadline: { ownerId: ids.case, kind: 'case_due' },
      leadDays: 7,
    });
    await session.orm.update(reminders).set({ active: true });
  });
}

test('the test data holds a non-default value in every archived column', async () => {
  const app = await createTransferFixture();
  await fillEveryColumn(app);

  const emptyColumns = (await readColumns(app)).filter(({ values }) => !values.some(Boolean));

  expect(emptyColumns).toEqual([]);
});

test('every archived column survives export and import', async () => {
  const [source, destination] = [await createTransferFixture(), await createTransferFixture()];
  await fillEveryColumn(source);

  await destination.importContent(await source.exportArchive());

  expect(await readColumns(destination)).toEqual(await readColumns(source));
});

test('an archive holds no excluded field', async () => {
  const app = await createTransferFixture();
  await fillEveryColumn(app);

  const text = JSON.stringify(await app.readArchive());

  expect(EXCLUDED_FIELDS.filter((field) => text.includes(field))).toEqual([]);
});

test.each([
  ['Pacific/Honolulu', 'Pacific/Auckland'],
  ['Pacific/Auckland', 'Pacific/Honolulu'],
])('a deadline edited in %s and imported in %s keeps its date', async (sourceZone, otherZone) => {
  const [source, destination] = [await createTransferFixture(), await createTransferFixture()];
  source.clock.setTimeZone(sourceZone);
  destination.clock.setTimeZone(otherZone);
  const requestId = await addRequest(source.database, await addTreatment(source.database));
  const denialId = await addDenial(source.database, requestId, { appealDeadline: '2027-03-01' });
  for (const originalWording of ['a', 'b', 'c', 'd', 'e']) {
    await source.database.write((session) =>
      updateRecord(session, 'denial', denialId, { originalWording }),
    );
  }

  await destination.importContent(await source.exportArchive());

  expect((await destination.readArchive()).denials[0]?.appealDeadline).toBe('2027-03-01');
});
