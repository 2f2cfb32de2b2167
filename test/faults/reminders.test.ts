import { createReminder, deleteReminder, type ReminderKey } from '@/database/reminders';
import { reconcileReminders } from '@/features/reminders/reconcileReminders';

import { createReminderFixture, type ReminderFixture } from '../createReminderFixture';
import { dumpDatabase } from '../dumpDatabase';

let fixture: ReminderFixture;
let deadline: ReminderKey['deadline'];

beforeEach(async () => {
  fixture = await createReminderFixture();
  deadline = {
    kind: 'decision_due',
    ownerId: await fixture.addRemindedRequest('2027-01-21', 1, 3),
  };
});

/** Fails each statement of `operation` in turn, and ends with a run that has no fault. */
async function expectAtomicity(operation: () => Promise<void>) {
  const expectedRows = await dumpDatabase(fixture.database);
  for (let statementIndex = 0; ; statementIndex += 1) {
    fixture.databaseFile.failStatementAt(statementIndex);
    const [result] = await Promise.allSettled([operation()]);
    if (!fixture.databaseFile.clearFault()) return;

    expect(result.status).toBe('rejected');
    expect(await dumpDatabase(fixture.database)).toEqual(expectedRows);
  }
}

it('changes nothing when a statement of creating a reminder fails', () =>
  expectAtomicity(() =>
    fixture.database.write((session) => createReminder(session, { deadline, leadDays: 7 })),
  ));

it('changes nothing when a statement of deleting a reminder fails', () =>
  expectAtomicity(() =>
    fixture.database.write((session) => deleteReminder(session, { deadline, leadDays: 3 })),
  ));

it('schedules each reminder once after failed reconciliations', async () => {
  await expectAtomicity(() => reconcileReminders(fixture));

  expect(fixture.notifications.getScheduled()).toHaveLength(2);
});
