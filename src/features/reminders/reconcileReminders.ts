import { Mutex } from 'async-mutex';

import type { Dependencies } from '@/database/dependencies';
import {
  listOpenReminders,
  type OpenReminder,
  type ReminderState,
  saveReminderStates,
} from '@/database/reminders';
import type { Notifications } from '@/services/notifications';
import { readSettings } from '@/services/settings';

import { buildNotification, getNotificationId } from './buildNotification';

export type ReminderDependencies = Pick<
  Dependencies,
  'database' | 'keyValueStore' | 'notifications'
>;

/** Notifee documents 50 pending notifications on Android, and iOS keeps 64. */
const MAX_SCHEDULED_COUNT = 50;

const reconcileMutex = new Mutex();

/** Makes the operating system's schedule match the database. */
export function reconcileReminders(dependencies: ReminderDependencies): Promise<void> {
  const { database, keyValueStore, notifications } = dependencies;

  return reconcileMutex.runExclusive(async () => {
    const { remindersEnabled } = await readSettings(keyValueStore);
    const canNotify = remindersEnabled && (await notifications.hasPermission());
    const reminders = await database.read(listOpenReminders);

    const upcoming = canNotify ? reminders.filter((reminder) => !reminder.isPast) : [];
    const nearest = upcoming.slice(0, MAX_SCHEDULED_COUNT);
    // Android can deliver an inexact alarm an hour late, so today's notifications stay pending.
    const dueToday = canNotify ? reminders.filter(isFireDateToday) : [];
    await cancelNotificationsExcept(notifications, [...nearest, ...dueToday]);
    const failed = await scheduleNotifications(notifications, nearest);

    const statesById = new Map<string, ReminderState>();
    for (const reminder of reminders) {
      const active = upcoming.includes(reminder) && !failed.includes(reminder);
      statesById.set(reminder.id, {
        dueOn: reminder.deadline.dueOn,
        fireAt: reminder.fireAt,
        active,
        notificationId: active && nearest.includes(reminder) ? getNotificationId(reminder) : null,
      });
    }
    await database.write((session) => saveReminderStates(session, statesById));
  });
}

/** Resolves once no reconciliation is running, when the stored `active` flags are current. */
export function waitUntilReconciled(): Promise<void> {
  return reconcileMutex.waitForUnlock();
}

function isFireDateToday({ deadline, leadDays }: OpenReminder): boolean {
  return deadline.daysLeft === leadDays;
}

async function cancelNotificationsExcept(notifications: Notifications, reminders: OpenReminder[]) {
  const keptIds = new Set(reminders.map(getNotificationId));
  const scheduledIds = await notifications.listScheduledIds();
  await notifications.cancel(scheduledIds.filter((id) => !keptIds.has(id)));
}

/**
 * Includes reminders that the system already lists, because a force stop clears Android's alarms
 * but not that list. Returns the reminders that the system rejected.
 */
async function scheduleNotifications(notifications: Notifications, reminders: OpenReminder[]) {
  const results = await Promise.allSettled(
    reminders.map((reminder) => notifications.schedule(buildNotification(reminder))),
  );
  return reminders.filter((_reminder, index) => results[index]?.status === 'rejected');
}
