import type { ReminderKey } from '@/database/reminders';
import { readSettings, updateSettings } from '@/services/settings';

import { createReminderFixture, type ReminderFixture } from '../../../test/createReminderFixture';
import { loadReminderOverview } from './loadReminderOverview';
import { reconcileReminders } from './reconcileReminders';
import { addReminder } from './reminderActions';

let fixture: ReminderFixture;
let deadline: ReminderKey['deadline'];

beforeEach(async () => {
  fixture = await createReminderFixture();
  deadline = { kind: 'decision_due', ownerId: await fixture.addRemindedRequest('2027-01-21') };
  await updateSettings(fixture.keyValueStore, { remindersEnabled: false });
  fixture.notifications.setMode('allow');
});

/** Reads while the reconciliation runs, as the screens do after a mutation. */
async function reconcileAndLoadOverview() {
  const [, overview] = await Promise.all([
    reconcileReminders(fixture),
    loadReminderOverview(fixture),
  ]);
  return overview;
}

test('turns reminders on with the first reminder', async () => {
  await addReminder(fixture, { deadline, leadDays: 3 });

  expect(await readSettings(fixture.keyValueStore)).toMatchObject({ remindersEnabled: true });
});

test('activates the first reminder when the prompt is accepted', async () => {
  await addReminder(fixture, { deadline, leadDays: 3 });

  expect(await reconcileAndLoadOverview()).toMatchObject({
    problem: null,
    reminders: [{ active: true }],
  });
});

test('leaves reminders off for a later reminder', async () => {
  await fixture.addRemindedRequest('2027-02-01', 1);

  await addReminder(fixture, { deadline, leadDays: 3 });

  expect(await reconcileAndLoadOverview()).toMatchObject({ problem: 'disabled' });
});

test('reports a reminder that the system rejects', async () => {
  fixture.notifications.setMode('failing');

  await addReminder(fixture, { deadline, leadDays: 3 });

  expect(await reconcileAndLoadOverview()).toMatchObject({
    problem: 'scheduling',
    reminders: [{ active: false }],
  });
});

test('reports no problem before the first reminder', async () => {
  expect(await reconcileAndLoadOverview()).toEqual({ problem: null, reminders: [] });
});
