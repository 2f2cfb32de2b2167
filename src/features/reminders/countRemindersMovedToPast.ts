import type { OpenReminder } from '@/database/reminders';

/** Counts the reminders whose time is past because their due date changed, not because they fired. */
export function countRemindersMovedToPast(before: OpenReminder[], after: OpenReminder[]): number {
  const beforeById = new Map(before.map((reminder) => [reminder.id, reminder]));
  return after.filter(({ id, isPast, deadline }) => {
    const previous = beforeById.get(id);
    return previous && !previous.isPast && isPast && previous.deadline.dueOn !== deadline.dueOn;
  }).length;
}
