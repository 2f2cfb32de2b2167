import type { Database } from '@/database/database';
import { listReportCommunications, listReportRequests } from '@/database/reportRecords';
import { ALL_DATES, getYearPeriod, type ReportPeriod } from '@/domain/report';

import { addReportRecords, type ReportRecordIds } from '../../../../test/addReportRecords';
import { addCase, addRequest } from '../../../../test/builders';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import { computeAnnualSummary } from './annualSummary';
import { computeAuthorizationHistory } from './authorizationHistory';
import { computeCommunicationSummary } from './communicationSummary';
import { computeDenialPattern, countDenialResults } from './denialPattern';
import type { Group } from './statistics';
import { listTrials } from './stepTherapy';

let database: Database;
let ids: ReportRecordIds;

beforeEach(async () => {
  database = await createTestDatabase();
  ids = await addReportRecords(database);
});

function loadRecords(period: ReportPeriod) {
  return database.read(async (session) => ({
    requests: await listReportRequests(session, { type: 'everyone' }),
    communications: await listReportCommunications(session, { type: 'everyone' }, period),
    context: { period, today: session.today, timeZone: session.timeZone },
  }));
}

/** Leaves out the empty groups. */
function getCounts(groups: Group<unknown>[] = []) {
  return Object.fromEntries(
    groups.filter(({ items }) => items.length > 0).map(({ key, items }) => [key, items.length]),
  );
}

describe('authorization history', () => {
  async function loadHistory(period = ALL_DATES) {
    const { requests, context } = await loadRecords(period);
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
});

describe('denial pattern', () => {
  async function loadPattern(period = ALL_DATES) {
    const { requests, context } = await loadRecords(period);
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
});

describe('step therapy', () => {
  async function listLengths(period: ReportPeriod) {
    const { requests, context } = await loadRecords(period);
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

  test('gives no length to a closed trial without an end date', async () => {
    await addCase(database, ids.deniedId, {
      type: 'step_therapy',
      stepDrug: 'Naproxen',
      trialStart: '2024-05-01',
      outcome: 'won',
    });

    expect(await listLengths(getYearPeriod('2024'))).toEqual([['Naproxen', null]]);
  });
});

describe('communication summary', () => {
  async function loadSummary(period = ALL_DATES) {
    return computeCommunicationSummary((await loadRecords(period)).communications);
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
});

describe('annual summary', () => {
  async function loadYears(period = getYearPeriod('2026')) {
    const { requests, communications, context } = await loadRecords(period);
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
});
