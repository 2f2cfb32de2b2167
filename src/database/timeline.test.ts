import type { TimelineFilter } from '@/domain/timelineEvent';

import { createFakeClock, type FakeClock } from '../../dev/clock.fake';
import {
  addCase,
  addCommunication,
  addDenial,
  addReference,
  addRequest,
  addTreatment,
} from '../../test/builders';
import { createTestDatabase } from '../../test/createTestDatabase';
import type { Database } from './database';
import { deleteRecord } from './deletionBatch';
import { listTimelinePage } from './timeline';

let clock: FakeClock;
let database: Database;
let treatmentId: string;

beforeEach(async () => {
  clock = createFakeClock('2027-01-11T15:00:00.000Z', 'America/New_York');
  database = await createTestDatabase({ clock });
  treatmentId = await addTreatment(database);
});

async function listEvents(filter: TimelineFilter = {}) {
  return (await database.read((session) => listTimelinePage(session, filter))).events;
}

async function listDatedTitles(filter: TimelineFilter = {}) {
  return (await listEvents(filter)).map(({ date, titleKey }) => `${date} ${titleKey}`);
}

describe('events', () => {
  test('dates a request by its submission, with no event for that status change', async () => {
    await addRequest(database, treatmentId, { submittedOn: '2026-11-03' });
    expect(await listDatedTitles()).toEqual(['2027-01-11 treatment_added', '2026-11-03 submitted']);
  });

  test('dates a draft request by its creation', async () => {
    await addRequest(database, treatmentId, { status: 'draft', submittedOn: null });
    expect(await listDatedTitles()).toEqual(['2027-01-11 draft', '2027-01-11 treatment_added']);
  });

  test('shows a denial and its status change as one event', async () => {
    await addDenial(database, await addRequest(database, treatmentId));
    const events = await listEvents();
    expect(events.filter(({ titleKey }) => titleKey === 'denied')).toMatchObject([
      { type: 'denial', date: '2026-11-12', denialReason: 'step_therapy_required' },
    ]);
  });

  test('shows the status change when its denial is deleted', async () => {
    const denialId = await addDenial(database, await addRequest(database, treatmentId));
    await database.write((session) => deleteRecord(session, 'denial', denialId));
    expect(await listDatedTitles({ category: 'status_change' })).toEqual(['2026-11-12 denied']);
  });

  test('dates an expiry on the day after the last approved day', async () => {
    await addRequest(database, treatmentId, { status: 'expired', approvedUntil: '2026-12-31' });
    expect(await listDatedTitles({ category: 'status_change' })).toEqual([
      '2027-01-01 expired',
      '2026-11-10 approved',
    ]);
  });

  test('shows the filing and the decision of a case', async () => {
    const fields = { filedOn: '2026-11-20', decidedOn: '2026-12-15', outcome: 'lost' } as const;
    await addCase(database, await addRequest(database, treatmentId), fields);
    expect(await listDatedTitles({ category: 'case' })).toEqual([
      '2026-12-15 appeal_lost',
      '2026-11-20 appeal_filed',
    ]);
  });

  test('dates a case that is not filed by its creation', async () => {
    await addCase(database, await addRequest(database, treatmentId));
    expect(await listDatedTitles({ category: 'case' })).toEqual(['2027-01-11 appeal_added']);
  });

  test.each([
    ['America/New_York', '2026-12-31'],
    ['Pacific/Auckland', '2027-01-01'],
  ])('dates a communication in the current time zone: %s', async (timeZone, expectedDate) => {
    await addCommunication(database, treatmentId, { occurredAt: '2027-01-01T03:00:00.000Z' });
    clock.setTimeZone(timeZone);
    expect(await listEvents({ category: 'communication' })).toMatchObject([{ date: expectedDate }]);
  });

  test('includes the reference number of a communication', async () => {
    const ownerId = await addCommunication(database, treatmentId);
    await addReference(database, { ownerType: 'communication', ownerId }, { value: 'C-55120' });
    const [event] = await listEvents({ category: 'communication' });
    expect(event?.reference?.value).toBe('C-55120');
  });

  test('has no event of a deleted request or of its records', async () => {
    const fields = { status: 'expired', approvedUntil: '2026-12-31' } as const;
    const requestId = await addRequest(database, treatmentId, fields);
    await addDenial(database, requestId, { isEarlier: true });
    await addCase(database, requestId, { outcome: 'won', decidedOn: '2026-12-01' });
    await addCommunication(database, treatmentId, { requestId });
    await database.write((session) => deleteRecord(session, 'request', requestId));
    expect(await listDatedTitles()).toEqual(['2027-01-11 treatment_added']);
  });
});

describe('order within a day', () => {
  test('puts the event that was entered last first', async () => {
    await addRequest(database, treatmentId, { submittedOn: '2027-01-11' });
    clock.advanceBy(1000);
    await addTreatment(database, { name: 'Knee MRI' });
    const events = await listEvents();
    expect(events.map(({ type }) => type)).toEqual(['treatment', 'request', 'treatment']);
  });

  test('orders events of the same instant by the stage of the process', async () => {
    const requestId = await addRequest(database, treatmentId, { submittedOn: '2027-01-11' });
    await addDenial(database, requestId, { decidedOn: '2027-01-11' });
    const events = await listEvents();
    expect(events.map(({ type }) => type)).toEqual(['denial', 'request', 'treatment']);
  });
});

describe('filters', () => {
  let wheelchairId: string;

  beforeEach(async () => {
    wheelchairId = await addTreatment(database, { name: 'Wheelchair', patientName: 'Mom' });
    for (const id of [treatmentId, wheelchairId]) {
      await addDenial(database, await addRequest(database, id));
    }
  });

  async function listTreatmentNames(filter: TimelineFilter) {
    return (await listEvents(filter)).map(({ treatmentName }) => treatmentName);
  }

  test('selects one treatment', async () => {
    const names = await listTreatmentNames({ treatmentId: wheelchairId });
    expect(names).toEqual(Array(3).fill('Wheelchair'));
  });

  test('selects one person', async () => {
    expect(await listTreatmentNames({ patientName: 'Mom' })).toEqual(Array(3).fill('Wheelchair'));
  });

  test('selects the treatments without a patient name', async () => {
    expect(await listTreatmentNames({ patientName: null })).toEqual(Array(3).fill('Adalimumab'));
  });

  test('selects a person who has many treatments', async () => {
    for (let index = 0; index < 8; index += 1) {
      await addTreatment(database, { name: 'Wheelchair', patientName: 'Mom' });
    }
    expect(await listTreatmentNames({ patientName: 'Mom' })).toEqual(Array(11).fill('Wheelchair'));
  });

  test('selects nothing for an unknown person', async () => {
    expect(await listEvents({ patientName: 'Theo' })).toEqual([]);
  });

  test('combines a person and an event type', async () => {
    expect(await listEvents({ patientName: 'Mom', category: 'denial' })).toMatchObject([
      { type: 'denial', treatmentName: 'Wheelchair' },
    ]);
  });
});
