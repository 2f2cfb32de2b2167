import type { DeadlineKind } from '@/domain/deadline';
import type { RequestFormFields } from '@/domain/request';
import type { RecordedStatus } from '@/domain/requestStatus';

import { createFakeClock, type FakeClock } from '../../dev/clock.fake';
import {
  addCase,
  addCommunication,
  addDenial,
  addRequest,
  addTreatment,
} from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import { setFollowUpCompleted } from './communications';
import type { Database } from './database';
import { deleteRecord } from './deletionBatch';
import { setAppealWaived } from './denials';
import { listOpenDeadlines } from './openDeadlines';
import { updateRecord } from './records';
import { changeRequestStatus } from './requestStatus';

const DUE_ON = '2027-01-16';

let clock: FakeClock;
let database: Database;
let treatmentId: string;

beforeEach(async () => {
  clock = createFakeClock('2027-01-11T15:00:00.000Z');
  database = await createTestDatabase({ clock });
  treatmentId = await addTreatment(database, { patientName: 'Mom' });
});

async function listOwnerIds(kind: DeadlineKind) {
  const deadlines = await database.read(listOpenDeadlines);
  return deadlines.filter((deadline) => deadline.kind === kind).map(({ ownerId }) => ownerId);
}

function changeStatus(requestId: string, status: RecordedStatus, changedOn = '2027-01-05') {
  const fields = { status, changedOn, approvedFrom: null, approvedUntil: null };
  return database.write((session) => changeRequestStatus(session, requestId, fields));
}

describe('decision_due', () => {
  test.each(['submitted', 'pending'] as const)(
    'is open while the request is %s',
    async (status) => {
      const requestId = await addRequest(database, treatmentId, { status, decisionDueOn: DUE_ON });
      expect(await listOwnerIds('decision_due')).toEqual([requestId]);
    },
  );

  test.each(['draft', 'approved', 'partially_approved', 'denied', 'withdrawn'] as const)(
    'is closed while the request is %s',
    async (status) => {
      await addRequest(database, treatmentId, { status, decisionDueOn: DUE_ON });
      expect(await listOwnerIds('decision_due')).toEqual([]);
    },
  );
});

describe('appeal_deadline', () => {
  let requestId: string;
  let denialId: string;

  beforeEach(async () => {
    requestId = await addRequest(database, treatmentId);
    denialId = await addDenial(database, requestId, { appealDeadline: DUE_ON });
  });

  test.each([
    ['an appeal that is not filed', {}],
    ['an appeal whose filing date is tomorrow', { filedOn: '2027-01-12' }],
    ['a withdrawn appeal', { filedOn: '2027-01-05', outcome: 'withdrawn' }],
    ['a filed complaint', { filedOn: '2027-01-05', type: 'complaint' }],
    ['a filed step therapy record', { filedOn: '2027-01-05', type: 'step_therapy' }],
  ] as const)('stays open with %s', async (_description, fields) => {
    await addCase(database, requestId, { denialId, ...fields });
    expect(await listOwnerIds('appeal_deadline')).toEqual([denialId]);
  });

  test('is closed by an appeal that is filed today', async () => {
    await addCase(database, requestId, { denialId, filedOn: '2027-01-11' });
    expect(await listOwnerIds('appeal_deadline')).toEqual([]);
  });

  test('opens again when the filed appeal is deleted', async () => {
    const caseId = await addCase(database, requestId, { denialId, filedOn: '2027-01-05' });
    await database.write((session) => deleteRecord(session, 'case', caseId));
    expect(await listOwnerIds('appeal_deadline')).toEqual([denialId]);
  });

  test('is closed when the appeal is waived', async () => {
    await database.write((session) => setAppealWaived(session, denialId, true));
    expect(await listOwnerIds('appeal_deadline')).toEqual([]);
  });

  test('opens again when the waiver is reversed', async () => {
    await database.write((session) => setAppealWaived(session, denialId, true));
    await database.write((session) => setAppealWaived(session, denialId, false));
    expect(await listOwnerIds('appeal_deadline')).toEqual([denialId]);
  });

  test('is closed when the request is withdrawn', async () => {
    await changeStatus(requestId, 'withdrawn');
    expect(await listOwnerIds('appeal_deadline')).toEqual([]);
  });

  test('is closed by an approval on the day of the denial', async () => {
    await changeStatus(requestId, 'approved', '2026-11-12');
    expect(await listOwnerIds('appeal_deadline')).toEqual([]);
  });

  test('stays open after a partial approval', async () => {
    await changeStatus(requestId, 'partially_approved');
    expect(await listOwnerIds('appeal_deadline')).toEqual([denialId]);
  });

  test('is open for a denial that is later than the approval', async () => {
    await changeStatus(requestId, 'approved', '2026-12-01');
    const laterDenial = { decidedOn: '2026-12-20', appealDeadline: DUE_ON };
    const laterDenialId = await addDenial(database, requestId, laterDenial);
    expect(await listOwnerIds('appeal_deadline')).toEqual([laterDenialId]);
  });

  test('is open for a denial that follows an approval on the same day', async () => {
    await changeStatus(requestId, 'approved', '2026-12-01');
    const laterDenial = { decidedOn: '2026-12-01', appealDeadline: DUE_ON };
    const laterDenialId = await addDenial(database, requestId, laterDenial);
    expect(await listOwnerIds('appeal_deadline')).toEqual([laterDenialId]);
  });

  describe('with a second denial on December 20', () => {
    let secondDenialId: string;

    beforeEach(async () => {
      const fields = { decidedOn: '2026-12-20', appealDeadline: '2027-02-01' };
      secondDenialId = await addDenial(database, requestId, fields);
    });

    test('closes only the denial that an appeal links to', async () => {
      await addCase(database, requestId, { denialId, filedOn: '2027-01-05' });
      expect(await listOwnerIds('appeal_deadline')).toEqual([secondDenialId]);
    });

    test('keeps the first denial open when the appealed second one is deleted', async () => {
      await addCase(database, requestId, { denialId: secondDenialId, filedOn: '2027-01-05' });
      await database.write((session) => deleteRecord(session, 'denial', secondDenialId));
      expect(await listOwnerIds('appeal_deadline')).toEqual([denialId]);
    });

    test('assigns an unlinked appeal of December 19 to the first denial', async () => {
      await addCase(database, requestId, { filedOn: '2026-12-19' });
      expect(await listOwnerIds('appeal_deadline')).toEqual([secondDenialId]);
    });

    test('assigns an unlinked appeal of December 20 to the second denial', async () => {
      await addCase(database, requestId, { filedOn: '2026-12-20' });
      expect(await listOwnerIds('appeal_deadline')).toEqual([denialId]);
    });
  });
});

describe('case_due', () => {
  let requestId: string;

  beforeEach(async () => {
    requestId = await addRequest(database, treatmentId);
  });

  test.each([
    [null, false],
    ['2027-01-05', true],
  ])('is open with filedOn %s, and reports isFiled %s', async (filedOn, isFiled) => {
    await addCase(database, requestId, { dueOn: DUE_ON, filedOn });
    expect(await database.read(listOpenDeadlines)).toMatchObject([{ kind: 'case_due', isFiled }]);
  });

  test.each(['won', 'lost', 'withdrawn'] as const)(
    'is closed by the outcome %s',
    async (outcome) => {
      await addCase(database, requestId, { dueOn: DUE_ON, outcome });
      expect(await listOwnerIds('case_due')).toEqual([]);
    },
  );

  test('stays open only for a complaint when the request is withdrawn', async () => {
    await addCase(database, requestId, { dueOn: DUE_ON, type: 'appeal' });
    await addCase(database, requestId, { dueOn: DUE_ON, type: 'step_therapy' });
    const complaintId = await addCase(database, requestId, { dueOn: DUE_ON, type: 'complaint' });
    await changeStatus(requestId, 'withdrawn');
    expect(await listOwnerIds('case_due')).toEqual([complaintId]);
  });
});

describe('follow_up', () => {
  test('is open for a communication without a request', async () => {
    const id = await addCommunication(database, treatmentId, { followUpOn: DUE_ON });
    expect(await listOwnerIds('follow_up')).toEqual([id]);
  });

  test('is closed when marked done', async () => {
    const id = await addCommunication(database, treatmentId, { followUpOn: DUE_ON });
    await database.write((session) => setFollowUpCompleted(session, id, true));
    expect(await listOwnerIds('follow_up')).toEqual([]);
  });
});

describe('approval_end', () => {
  const addApproval = (fields: Partial<RequestFormFields> = {}) =>
    addRequest(database, treatmentId, { status: 'approved', approvedUntil: DUE_ON, ...fields });

  test.each(['approved', 'partially_approved'] as const)('is open while %s', async (status) => {
    const requestId = await addApproval({ status });
    expect(await listOwnerIds('approval_end')).toEqual([requestId]);
  });

  test('is open on the last approved day', async () => {
    const requestId = await addApproval();
    clock.setNow('2027-01-17T04:59:00.000Z');
    expect(await listOwnerIds('approval_end')).toEqual([requestId]);
  });

  test('is closed from local midnight after the last approved day', async () => {
    await addApproval();
    clock.setNow('2027-01-17T05:00:00.000Z');
    expect(await listOwnerIds('approval_end')).toEqual([]);
  });

  test('is closed when the request is withdrawn', async () => {
    await changeStatus(await addApproval(), 'withdrawn');
    expect(await listOwnerIds('approval_end')).toEqual([]);
  });

  test('stays open while its renewal is pending', async () => {
    const previousRequestId = await addApproval();
    await addRequest(database, treatmentId, { previousRequestId, status: 'pending' });
    expect(await listOwnerIds('approval_end')).toEqual([previousRequestId]);
  });

  test('is closed when its renewal is approved', async () => {
    const renewalId = await addApproval({ previousRequestId: await addApproval() });
    expect(await listOwnerIds('approval_end')).toEqual([renewalId]);
  });

  test('is closed when the renewal of its denied renewal is approved', async () => {
    const deniedRenewal = { previousRequestId: await addApproval(), status: 'denied' } as const;
    const previousRequestId = await addRequest(database, treatmentId, deniedRenewal);
    const renewalId = await addApproval({ previousRequestId });
    expect(await listOwnerIds('approval_end')).toEqual([renewalId]);
  });

  test('stays open when an imported renewal link leads back to it', async () => {
    const requestId = await addApproval();
    const previousRequestId = await addRequest(database, treatmentId, {
      previousRequestId: requestId,
    });
    await database.write((session) =>
      updateRecord(session, 'request', requestId, { previousRequestId }),
    );
    expect(await listOwnerIds('approval_end')).toEqual([requestId]);
  });

  test('opens again when the approved renewal is deleted', async () => {
    const previousRequestId = await addApproval();
    const renewalId = await addApproval({ previousRequestId });
    await database.write((session) => deleteRecord(session, 'request', renewalId));
    expect(await listOwnerIds('approval_end')).toEqual([previousRequestId]);
  });
});

describe('with one deadline of each kind', () => {
  let deniedRequestId: string;
  let caseId: string;

  beforeEach(async () => {
    await addRequest(database, treatmentId, { status: 'approved', approvedUntil: '2027-07-04' });
    await addRequest(database, treatmentId, { decisionDueOn: '2027-01-09' });
    const requestId = await addRequest(database, treatmentId);
    await addDenial(database, requestId, { appealDeadline: DUE_ON });
    await addCommunication(database, treatmentId, { requestId, followUpOn: '2027-01-11' });
    caseId = await addCase(database, requestId, { dueOn: '2027-03-20' });
    deniedRequestId = requestId;
  });

  test('lists them earliest first, with the calendar days left', async () => {
    expect(await database.read(listOpenDeadlines)).toMatchObject([
      { kind: 'decision_due', daysLeft: -2, treatmentName: 'Adalimumab', patientName: 'Mom' },
      { kind: 'follow_up', daysLeft: 0 },
      { kind: 'appeal_deadline', daysLeft: 5 },
      { kind: 'case_due', daysLeft: 68 },
      { kind: 'approval_end', daysLeft: 174 },
    ]);
  });

  test('closes only the approval when all dates have passed', async () => {
    clock.setNow('2028-01-11T15:00:00.000Z');
    const kinds = (await database.read(listOpenDeadlines)).map(({ kind }) => kind);
    expect(kinds).toEqual(['decision_due', 'follow_up', 'appeal_deadline', 'case_due']);
  });

  test('lists none after the treatment is deleted', async () => {
    await database.write((session) => deleteRecord(session, 'treatment', treatmentId));
    expect(await database.read(listOpenDeadlines)).toEqual([]);
  });

  test('filters by request, including the records of the request', async () => {
    const filter = { requestId: deniedRequestId };
    const deadlines = await database.read((session) => listOpenDeadlines(session, filter));
    expect(deadlines.map(({ kind }) => kind)).toEqual(['follow_up', 'appeal_deadline', 'case_due']);
  });

  test('filters by owner', async () => {
    const filter = { ownerId: caseId };
    const deadlines = await database.read((session) => listOpenDeadlines(session, filter));
    expect(deadlines).toMatchObject([{ kind: 'case_due', caseType: 'appeal' }]);
  });
});
