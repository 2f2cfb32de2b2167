import { createReminder, deleteReminder, type ReminderKey } from '@/database/reminders';
import { reconcileReminders } from '@/features/reminders/reconcileReminders';

import { createReminderFixture, type ReminderFixture } from '../createReminderFixture';
import { dumpDatabase } from '../dumpDatabase';
import { expectAtomicity } from './expectAtomicity';
import { injectStatementFault } from './injectDatabaseFaults';

let fixture: ReminderFixture;
let deadline: ReminderKey['deadline'];

beforeEach(async () => {
  fixture = await createReminderFixture();
  deadline = {
    kind: 'decision_due',
    ownerId: await fixture.addRemindedRequest('2027-01-21', 1, 3),
  };
});

function expectAtomicWrite(operation: () => Promise<void>) {
  return expectAtomicity({
    injectFault: (index) => injectStatementFault(fixture.databaseFile, index),
    operation,
    readState: () => dumpDatabase(fixture.database),
  });
}

test('changes nothing when a statement of creating a reminder fails', () =>
  expectAtomicWrite(() =>
    fixture.database.write((session) => createReminder(session, { deadline, leadDays: 7 })),
  ));

test('changes nothing when a statement of deleting a reminder fails', () =>
  expectAtomicWrite(() =>
    fixture.database.write((session) => deleteReminder(session, { deadline, leadDays: 3 })),
  ));

test('schedules each reminder once after failed reconciliations', async () => {
  await expectAtomicWrite(() => reconcileReminders(fixture));

  expect(fixture.notifications.getScheduled()).toHaveLength(2);
});
