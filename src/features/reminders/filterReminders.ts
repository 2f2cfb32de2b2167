import type { OpenReminder } from '@/database/reminders';
import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineKey } from '@/domain/reminder';

export function filterReminders(reminders: OpenReminder[], deadline: OpenDeadline): OpenReminder[] {
  const key = getDeadlineKey(deadline);
  return reminders.filter((reminder) => getDeadlineKey(reminder.deadline) === key);
}
