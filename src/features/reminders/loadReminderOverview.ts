import { listOpenReminders, type OpenReminder } from '@/database/reminders';
import { readSettings } from '@/services/settings';

import { type ReminderDependencies, waitUntilReconciled } from './reconcileReminders';

/** Why reminders that are still ahead would not be delivered. */
export type ReminderProblem = 'disabled' | 'permission' | 'scheduling';

export interface ReminderOverview {
  reminders: OpenReminder[];
  problem: ReminderProblem | null;
}

export async function loadReminderOverview({
  database,
  keyValueStore,
  notifications,
}: ReminderDependencies): Promise<ReminderOverview> {
  const { remindersEnabled } = await readSettings(keyValueStore);
  const hasPermission = await notifications.hasPermission();
  await waitUntilReconciled();
  const reminders = await database.read(listOpenReminders);
  const upcoming = reminders.filter((reminder) => !reminder.isPast);

  function findProblem(): ReminderProblem | null {
    if (!remindersEnabled) return upcoming.length > 0 ? 'disabled' : null;
    if (!hasPermission) return 'permission';
    return upcoming.every((reminder) => reminder.active) ? null : 'scheduling';
  }

  return { reminders, problem: findProblem() };
}
