import { createReminder, listOpenReminders, type ReminderKey } from '@/database/reminders';
import { updateSettings } from '@/services/settings';

import type { ReminderDependencies } from './reconcileReminders';

/** Turning reminders on asks for permission. A refusal leaves them on, but inactive. */
export async function setRemindersEnabled(
  { keyValueStore, notifications }: ReminderDependencies,
  remindersEnabled: boolean,
): Promise<void> {
  if (remindersEnabled) await notifications.requestPermission();
  await updateSettings(keyValueStore, { remindersEnabled });
}

/** The first reminder turns reminders on. Later ones respect the switch. */
export async function addReminder(
  dependencies: ReminderDependencies,
  key: ReminderKey,
): Promise<void> {
  const { database } = dependencies;
  const reminders = await database.read(listOpenReminders);
  if (reminders.length === 0) await setRemindersEnabled(dependencies, true);
  await database.write((session) => createReminder(session, key));
}
