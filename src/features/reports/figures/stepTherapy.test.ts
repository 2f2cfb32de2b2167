import type { Database } from '@/database/database';
import { ALL_DATES, getYearPeriod, type ReportPeriod } from '@/domain/report';

import { addReportRecords, type ReportRecordIds } from '../../../../test/addReportRecords';
import { addCase } from '../../../../test/builders';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import { loadRecords } from '../../../../test/reportFigures';
import { listTrials } from './stepTherapy';

let database: Database;
let ids: ReportRecordIds;

beforeEach(async () => {
  database = await createTestDatabase();
  ids = await addReportRecords(database);
});

async function listLengths(period: ReportPeriod) {
  const { requests, context } = await loadRecords(database, period);
  return listTrials(requests, context).map(({ record, dayCount }) => [record.stepDrug, dayCount]);
}

test('measures an ended trial to its end and an ongoing trial to today', async () => {
  expect(await listLengths(ALL_DATES)).toEqual([
    ['Methotrexate', 84],
    ['Sulfasalazine', 30],
  ]);
});

test('includes a trial that started before the period and continues in it', async () => {
  expect(await listLengths(getYearPeriod('2027'))).toEqual([['Sulfasalazine', 30]]);
});

test('measures a trial with a planned end only to today', async () => {
  await addCase(database, ids.deniedId, {
    type: 'step_therapy',
    stepDrug: 'Naproxen',
    trialStart: '2027-01-01',
    trialEnd: '2027-03-26',
  });

  expect(await listLengths(ALL_DATES)).toContainEqual(['Naproxen', 10]);
});

test('gives no length to a trial that has not started', async () => {
  await addCase(database, ids.deniedId, {
    type: 'step_therapy',
    stepDrug: 'Naproxen',
    trialStart: '2027-02-01',
    trialEnd: '2027-05-01',
  });

  expect(await listLengths(ALL_DATES)).toContainEqual(['Naproxen', null]);
});

test('gives no length to a closed trial without an end date', async () => {
  await addCase(database, ids.deniedId, {
    type: 'step_therapy',
    stepDrug: 'Naproxen',
    trialStart: '2024-05-01',
    outcome: 'won',
  });

  expect(await listLengths(getYearPeriod('2024'))).toEqual([['Naproxen', null]]);
});
