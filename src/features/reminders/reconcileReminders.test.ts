import { deleteRecord } from '@/database/deletionBatch';
import { restoreBatch } from '@/database/deletionRestore';
import { updateRecord } from '@/database/records';
import { createReminder } from '@/database/reminders';
import { reminders } from '@/database/schema';
import { addCalendarDays } from '@/domain/calendarDate';
import { updateSettings } from '@/services/settings';

import { addCase, addDenial, addRequest } from '../../../test/builders';
import { createReminderFixture, type ReminderFixture } from '../../../test/createReminderFixture';
import { reconcileReminders } from './reconcileReminders';

let fixture: ReminderFixture;

beforeEach(async () => {
  fixture = await createReminderFixture();
});

async function reconcileAndListFireTimes() {
  await reconcileReminders(fixture);
  return fixture.notifications.getScheduled().map(({ fireAt }) => fireAt.toISOString());
}

function listRows() {
  return fixture.database.read(({ orm }) => orm.select().from(reminders));
}

function setDecisionDueOn(requestId: string, decisionDueOn: string) {
  return fixture.database.write((session) =>
    updateRecord(session, 'request', requestId, { decisionDueOn }),
  );
}

describe('with one scheduled reminder', () => {
  const FIRE_AT = '2027-01-18T14:00:00.000Z';
  let requestId: string;

  beforeEach(async () => {
    requestId = await fixture.addRemindedRequest('2027-01-21', 3);
    await reconcileReminders(fixture);
  });

  test('names the kind and the date, and no treatment, person or insurer', () => {
    expect(fixture.notifications.getScheduled()).toEqual([
      {
        id: expect.any(String),
        title: 'Decision due: Thursday, January 21',
        body: '3 days left. Open Onrecord for the details.',
        fireAt: new Date(FIRE_AT),
        path: `/request/${requestId}`,
      },
    ]);
  });

  test('stores the id of the notification', async () => {
    const [notificationId] = await fixture.notifications.listScheduledIds();

    expect(await listRows()).toMatchObject([{ active: true, notificationId }]);
  });

  test('follows an edited due date', async () => {
    await setDecisionDueOn(requestId, '2027-02-01');

    expect(await reconcileAndListFireTimes()).toEqual(['2027-01-29T14:00:00.000Z']);
  });

  test('cancels it when an edited due date moves it to earlier today', async () => {
    await setDecisionDueOn(requestId, '2027-01-14');

    expect(await reconcileAndListFireTimes()).toEqual([]);
  });

  test('stores it as inactive when an edited due date moves it to earlier today', async () => {
    await setDecisionDueOn(requestId, '2027-01-14');
    await reconcileReminders(fixture);

    expect(await listRows()).toMatchObject([{ active: false, dueOn: '2027-01-14' }]);
  });

  test('follows a time zone change', async () => {
    fixture.clock.setTimeZone('Pacific/Honolulu');

    expect(await reconcileAndListFireTimes()).toEqual(['2027-01-18T19:00:00.000Z']);
  });

  test('keeps a notification that the system is late in delivering', async () => {
    fixture.clock.setNow('2027-01-18T14:20:00.000Z');

    expect(await reconcileAndListFireTimes()).toEqual([FIRE_AT]);
  });

  test('cancels it when reminders are turned off', async () => {
    await updateSettings(fixture.keyValueStore, { remindersEnabled: false });

    expect(await reconcileAndListFireTimes()).toEqual([]);
  });

  test('cancels it when permission is revoked', async () => {
    fixture.notifications.setMode('refuse');

    expect(await reconcileAndListFireTimes()).toEqual([]);
  });

  test('schedules it again when permission returns', async () => {
    fixture.notifications.setMode('refuse');
    await reconcileReminders(fixture);
    fixture.notifications.setMode('granted');

    expect(await reconcileAndListFireTimes()).toEqual([FIRE_AT]);
  });

  test('cancels it when the treatment is deleted', async () => {
    await fixture.database.write((session) =>
      deleteRecord(session, 'treatment', fixture.treatmentId),
    );

    expect(await reconcileAndListFireTimes()).toEqual([]);
    expect(await listRows()).toMatchObject([{ active: false, notificationId: null }]);
  });

  test('schedules it again when the treatment is restored', async () => {
    const batchId = await fixture.database.write((session) =>
      deleteRecord(session, 'treatment', fixture.treatmentId),
    );
    await reconcileReminders(fixture);
    await fixture.database.write((session) => restoreBatch(session, batchId));

    expect(await reconcileAndListFireTimes()).toEqual([FIRE_AT]);
  });
});

test('schedules exactly three reminders after the system has lost them', async () => {
  await fixture.addRemindedRequest('2027-01-21', 0, 1, 3);
  await reconcileReminders(fixture);
  await fixture.notifications.cancel(await fixture.notifications.listScheduledIds());

  await reconcileReminders(fixture);

  expect(await reconcileAndListFireTimes()).toHaveLength(3);
});

test('cancels only the reminder of the appeal deadline once the appeal is filed', async () => {
  const { database, treatmentId } = fixture;
  await fixture.addRemindedRequest('2027-01-21', 0);
  const requestId = await addRequest(database, treatmentId);
  const denialId = await addDenial(database, requestId, { appealDeadline: '2027-02-01' });
  await database.write((session) =>
    createReminder(session, {
      deadline: { kind: 'appeal_deadline', ownerId: denialId },
      leadDays: 0,
    }),
  );
  await reconcileReminders(fixture);

  await addCase(database, requestId, { denialId, filedOn: '2027-01-11' });

  expect(await reconcileAndListFireTimes()).toEqual(['2027-01-21T14:00:00.000Z']);
});

describe('with 80 reminders on consecutive days from January 12', () => {
  beforeEach(async () => {
    for (let dayOffset = 79; dayOffset >= 0; dayOffset -= 1) {
      await fixture.addRemindedRequest(addCalendarDays('2027-01-12', dayOffset), 0);
    }
  });

  test('schedules the nearest 50', async () => {
    const fireTimes = await reconcileAndListFireTimes();

    expect(fireTimes).toHaveLength(50);
    expect(fireTimes.at(-1)).toBe('2027-03-02T14:00:00.000Z');
  });

  test('schedules later ones as earlier ones pass', async () => {
    await reconcileReminders(fixture);
    fixture.clock.setNow('2027-01-14T12:00:00.000Z');

    const fireTimes = await reconcileAndListFireTimes();

    expect(fireTimes).toHaveLength(50);
    expect(fireTimes.at(-1)).toBe('2027-03-04T14:00:00.000Z');
  });
});
