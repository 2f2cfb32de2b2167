import type { Database } from '@/database/database';
import { ALL_DATES, getYearPeriod } from '@/domain/report';

import { addReportRecords, type ReportRecordIds } from '../../../../test/addReportRecords';
import { addDenial, addRequest } from '../../../../test/builders';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import { loadRecords } from '../../../../test/reportFigures';
import { computeAuthorizationHistory } from './authorizationHistory';

let database: Database;
let ids: ReportRecordIds;

beforeEach(async () => {
  database = await createTestDatabase();
  ids = await addReportRecords(database);
});

async function loadHistory(period = ALL_DATES) {
  const { requests, context } = await loadRecords(database, period);
  return computeAuthorizationHistory(requests, context);
}

async function findGap(requestId: string, period = ALL_DATES) {
  return (await loadHistory(period)).entries.find(({ request }) => request.id === requestId)?.gap;
}

test('counts days from submission to the first decision', async () => {
  const { entries } = await loadHistory();

  expect(entries.map((entry) => entry.daysToDecision)).toEqual([10, 4, 7, 20]);
});

test('totals the requests, with an expired approval as approved', async () => {
  expect(await loadHistory()).toMatchObject({
    approvedCount: 2,
    deniedCount: 2,
    medianDaysToDecision: 8.5,
    gapDayCount: 14,
  });
});

test('finds the gap after an approval that is outside the period', async () => {
  expect(await findGap(ids.renewalId, getYearPeriod('2026'))).toEqual({
    firstDate: '2026-07-01',
    lastDate: '2026-07-14',
    dayCount: 14,
    isOpen: false,
  });
});

test('has no gap days when the renewal starts the day after the approval ends', async () => {
  const requestId = await addRequest(database, ids.adalimumabId, {
    previousRequestId: ids.renewalId,
    status: 'approved',
    approvedFrom: '2027-03-02',
  });

  expect(await findGap(requestId)).toMatchObject({ dayCount: 0 });
});

test('runs the gap through today while the renewal is undecided', async () => {
  const previousRequestId = await addRequest(database, ids.imagingId, {
    status: 'approved',
    approvedUntil: '2027-01-01',
  });
  const requestId = await addRequest(database, ids.imagingId, {
    previousRequestId,
    submittedOn: '2027-01-04',
  });

  expect(await findGap(requestId)).toMatchObject({ dayCount: 10, isOpen: true });
});

test('has no open gap for a denied renewal that a later one replaced', async () => {
  const requestId = await addRequest(database, ids.adalimumabId, {
    previousRequestId: ids.expiredId,
    status: 'denied',
    submittedOn: '2026-06-01',
  });

  expect(await findGap(requestId)).toBeNull();
});

describe('after an approval that ended on 2026-09-30', () => {
  const LATER_APPROVAL = { status: 'approved', approvedFrom: '2026-10-11' } as const;
  let previousRequestId: string;

  beforeEach(async () => {
    previousRequestId = await addRequest(database, ids.imagingId, {
      status: 'approved',
      approvedUntil: '2026-09-30',
    });
  });

  test('ends the gap of a denied renewal when a new request is approved', async () => {
    const deniedId = await addRequest(database, ids.imagingId, {
      previousRequestId,
      status: 'denied',
    });
    await addRequest(database, ids.imagingId, LATER_APPROVAL);

    expect(await findGap(deniedId)).toMatchObject({ dayCount: 10, isOpen: false });
  });

  test('ends the gap at a renewal that was denied after its approval', async () => {
    const requestId = await addRequest(database, ids.imagingId, {
      previousRequestId,
      ...LATER_APPROVAL,
    });
    await addDenial(database, requestId, { decidedOn: '2027-01-05' });

    expect(await findGap(requestId)).toMatchObject({ dayCount: 10, isOpen: false });
  });

  test('finds the gap of an approval that renews a withdrawn renewal', async () => {
    const withdrawnId = await addRequest(database, ids.imagingId, {
      previousRequestId,
      status: 'withdrawn',
    });
    const requestId = await addRequest(database, ids.imagingId, {
      previousRequestId: withdrawnId,
      ...LATER_APPROVAL,
    });

    expect(await findGap(requestId)).toMatchObject({ dayCount: 10, isOpen: false });
  });

  test('has no gap for a draft that was added after the approved renewal', async () => {
    await addRequest(database, ids.imagingId, { previousRequestId, ...LATER_APPROVAL });
    const draftId = await addRequest(database, ids.imagingId, {
      previousRequestId,
      status: 'draft',
      submittedOn: null,
    });

    expect(await findGap(draftId)).toBeNull();
  });
});

test('includes a request submitted on either end of the period', async () => {
  const { entries } = await loadHistory({ start: '2026-03-01', end: '2026-06-20' });

  expect(entries.map(({ request }) => request.id)).toEqual([ids.renewalId, ids.twiceDeniedId]);
});
