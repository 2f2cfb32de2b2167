import type { Database } from '@/database/database';
import { changeRequestStatus } from '@/database/requestStatus';
import { ALL_DATES, getYearPeriod } from '@/domain/report';

import { addReportRecords, type ReportRecordIds } from '../../../../test/addReportRecords';
import { addCase, addDenial, addRequest, addTreatment } from '../../../../test/builders';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import { getCounts, loadRecords } from '../../../../test/reportFigures';
import { computeDenialPattern, countDenialResults } from './denialPattern';

let database: Database;
let ids: ReportRecordIds;

beforeEach(async () => {
  database = await createTestDatabase();
  ids = await addReportRecords(database);
});

async function loadPattern(period = ALL_DATES) {
  const { requests, context } = await loadRecords(database, period);
  return computeDenialPattern(requests, context);
}

async function listResults() {
  return (await loadPattern()).entries.map((entry) => entry.result);
}

test('counts the appealed and the overturned denials', async () => {
  expect(countDenialResults((await loadPattern()).entries)).toEqual({
    denialCount: 4,
    appealedCount: 2,
    overturnedCount: 1,
    approvedLaterCount: 0,
  });
});

test('groups by reason', async () => {
  expect(getCounts((await loadPattern()).byReason)).toEqual({
    not_medically_necessary: 2,
    step_therapy_required: 1,
    missing_information: 1,
  });
});

test('joins insurer names that differ only in case or spacing', async () => {
  expect(getCounts((await loadPattern()).byInsurer)).toEqual({
    Northfield: 2,
    'example health': 2,
  });
});

test('has a count for each month of the period', async () => {
  const { byMonth } = await loadPattern(getYearPeriod('2026'));

  expect(byMonth.map(({ items }) => items.length)).toEqual([0, 0, 1, 0, 0, 2, 0, 0, 0, 0, 1, 0]);
});

test('has whole years of months when the period is all dates', async () => {
  expect((await loadPattern()).byMonth).toHaveLength(12);
});

test('assigns an appeal without a denial to the latest denial before it', async () => {
  await addCase(database, ids.twiceDeniedId, { filedOn: '2026-06-10' });

  expect(await listResults()).toEqual(['upheld', 'appeal_open', 'overturned', 'not_appealed']);
});

test.each([
  ['a complaint', { type: 'complaint', filedOn: '2026-12-01' }],
  ['an appeal that is not filed', { filedOn: null }],
  ['an appeal to be filed tomorrow', { filedOn: '2027-01-12' }],
] as const)('does not count %s as an appeal', async (_description, fields) => {
  await addCase(database, ids.deniedId, fields);

  expect((await listResults()).at(-1)).toBe('not_appealed');
});

test('does not count an approval earlier on the day of a denial as a later one', async () => {
  const approval = { status: 'approved', changedOn: '2027-01-11' } as const;
  const requestId = await addRequest(database, await addTreatment(database), approval);
  await addDenial(database, requestId, { decidedOn: '2027-01-11' });

  expect((await listResults()).at(-1)).toBe('not_appealed');
});

test('keeps a denial upheld when the approval came from the appeal of a later denial', async () => {
  const requestId = await addRequest(database, await addTreatment(database));
  for (const [decidedOn, outcome] of [
    ['2026-12-01', 'lost'],
    ['2026-12-20', 'won'],
  ] as const) {
    const denialId = await addDenial(database, requestId, { decidedOn });
    await addCase(database, requestId, { denialId, outcome });
  }
  const approval = {
    status: 'approved',
    changedOn: '2027-01-05',
    approvedFrom: null,
    approvedUntil: null,
  } as const;
  await database.write((session) => changeRequestStatus(session, requestId, approval));

  expect((await listResults()).slice(-2)).toEqual(['upheld', 'overturned']);
});
