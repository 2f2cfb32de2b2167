import type { Database } from '@/database/database';
import { ALL_DATES, getYearPeriod } from '@/domain/report';

import { addReportRecords } from '../../../../test/addReportRecords';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import { getCounts, loadRecords } from '../../../../test/reportFigures';
import { computeAnnualSummary } from './annualSummary';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await addReportRecords(database);
});

async function loadYears(period = getYearPeriod('2026')) {
  const { requests, communications, context } = await loadRecords(database, period);
  return computeAnnualSummary(requests, communications, context).years;
}

test('totals one year', async () => {
  expect(await loadYears()).toMatchObject([
    {
      requests: { length: 3 },
      appeals: { length: 2 },
      denialCount: 4,
      contactCount: 3,
      medianDaysToDecision: 7,
    },
  ]);
});

test('groups the requests by outcome', async () => {
  const [summary] = await loadYears();

  expect(getCounts(summary?.requestsByOutcome)).toEqual({ denied: 2, approved: 1 });
});

test('groups the contacts by local month', async () => {
  const [summary] = await loadYears();

  expect(getCounts(summary?.contactsByMonth)).toEqual({
    '2026-06-01': 1,
    '2026-07-01': 1,
    '2026-12-01': 1,
  });
});

test('summarizes each year apart when the period is all dates', async () => {
  expect((await loadYears(ALL_DATES)).map(({ year }) => year)).toEqual(['2027', '2026', '2025']);
});
