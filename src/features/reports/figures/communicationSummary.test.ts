import type { Database } from '@/database/database';
import { ALL_DATES, getYearPeriod } from '@/domain/report';

import { addReportRecords } from '../../../../test/addReportRecords';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import { getCounts, loadRecords } from '../../../../test/reportFigures';
import { computeCommunicationSummary } from './communicationSummary';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await addReportRecords(database);
});

async function loadSummary(period = ALL_DATES) {
  return computeCommunicationSummary((await loadRecords(database, period)).communications);
}

test('totals by channel', async () => {
  expect(getCounts((await loadSummary()).byChannel)).toEqual({ phone: 2, fax: 1, portal: 1 });
});

test('totals by party', async () => {
  expect(getCounts((await loadSummary()).byParty)).toEqual({
    'Example Health': 2,
    'Dr. Lee': 1,
    Northfield: 1,
  });
});

test('counts reference numbers and open follow-ups', async () => {
  expect(await loadSummary()).toMatchObject({ referencedCount: 1, openFollowUpCount: 1 });
});

test('puts a contact in the year of its local date', async () => {
  expect(getCounts((await loadSummary(getYearPeriod('2027'))).byParty)).toEqual({
    Northfield: 1,
  });
});
