import type { OpenReminder } from '@/database/reminders';
import { getFireTime } from '@/domain/reminder';

import { buildOpenDeadline } from '../../../test/buildOpenDeadline';
import { countRemindersMovedToPast } from './countRemindersMovedToPast';

function buildReminders(daysLeft: number, now = '2027-01-11T15:00:00.000Z'): OpenReminder[] {
  const deadline = buildOpenDeadline(daysLeft);
  const fireTime = getFireTime(deadline.dueOn, 3, { now, timeZone: 'America/New_York' });
  return [{ id: 'reminder-1', deadline, leadDays: 3, active: !fireTime.isPast, ...fireTime }];
}

test('counts a reminder that an earlier due date puts in the past', () => {
  expect(countRemindersMovedToPast(buildReminders(10), buildReminders(1))).toBe(1);
});

test('ignores an edit that keeps the reminder in the future', () => {
  expect(countRemindersMovedToPast(buildReminders(10), buildReminders(5))).toBe(0);
});

test('ignores a reminder that has fired', () => {
  const afterFiring = buildReminders(10, '2027-01-19T15:00:00.000Z');

  expect(countRemindersMovedToPast(buildReminders(10), afterFiring)).toBe(0);
});
