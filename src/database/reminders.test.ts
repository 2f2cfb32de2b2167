import { createReminderFixture, type ReminderFixture } from '../../test/createReminderFixture';
import { createReminder, deleteReminder, listOpenReminders, type ReminderKey } from './reminders';
import { reminders } from './schema';

let fixture: ReminderFixture;
let deadline: ReminderKey['deadline'];

const listRows = () => fixture.database.read(({ orm }) => orm.select().from(reminders));
const create = (key: ReminderKey) =>
  fixture.database.write((session) => createReminder(session, key));

beforeEach(async () => {
  fixture = await createReminderFixture();
  deadline = { kind: 'decision_due', ownerId: await fixture.addRemindedRequest('2027-01-21', 3) };
});

test('stores one row when the same reminder is created twice', async () => {
  await create({ deadline, leadDays: 3 });

  expect(await listRows()).toHaveLength(1);
});

test('rejects a reminder whose time has passed', async () => {
  await expect(create({ deadline, leadDays: 14 })).rejects.toThrow('is not after');
});

test('rejects a reminder for a deadline that is not open', async () => {
  const key: ReminderKey = { deadline: { ...deadline, kind: 'approval_end' }, leadDays: 1 };

  await expect(create(key)).rejects.toThrow('no open approval_end deadline');
});

test('deletes one lead time and keeps the others', async () => {
  await create({ deadline, leadDays: 1 });

  await fixture.database.write((session) => deleteReminder(session, { deadline, leadDays: 3 }));

  expect(await listRows()).toMatchObject([{ leadDays: 1 }]);
});

test('lists a reminder once when an import has duplicated it', async () => {
  const copies = (await listRows()).map((row) => ({ ...row, id: 'imported' }));
  await fixture.database.write(({ orm }) => orm.insert(reminders).values(copies));

  expect(await fixture.database.read(listOpenReminders)).toHaveLength(1);
});
