import { createReminderFixture } from '../../../test/createReminderFixture';
import { publishWidgetSnapshot } from './publishWidgetSnapshot';

test.each([
  ['off', 'deadlines'],
  ['on', 'counts'],
  ['unreadable', 'counts'],
] as const)('with the lock flag %s publishes %s', async (lockMode, expectedType) => {
  const fixture = await createReminderFixture();
  await fixture.addRemindedRequest('2027-01-21');
  fixture.lockFlagStore.setMode(lockMode);

  await publishWidgetSnapshot(fixture);

  expect(fixture.widget.getSnapshot()?.days[0]?.content.type).toBe(expectedType);
});
