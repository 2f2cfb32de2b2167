import type { OpenReminder } from '@/database/reminders';
import { getDeadlinePath } from '@/features/common/getDeadlinePath';
import { strings } from '@/i18n';
import { formatWeekdayDate } from '@/i18n/formatDate';
import { getDaysLeftLabel, getDeadlineTitle } from '@/i18n/formatDeadline';
import type { LocalNotification } from '@/services/notifications';

/** Changes with `fireAt`, so that a notification for an earlier due date is never kept. */
export function getNotificationId({ id, fireAt }: OpenReminder): string {
  return `${id}-${Date.parse(fireAt)}`;
}

/** The lock screen can show this text, so it names no treatment, person or insurer. */
export function buildNotification(reminder: OpenReminder): LocalNotification {
  const { deadline, leadDays, fireOn, fireAt } = reminder;
  return {
    id: getNotificationId(reminder),
    title: strings.reminders.notificationTitle(
      getDeadlineTitle(deadline),
      formatWeekdayDate(deadline.dueOn, fireOn),
    ),
    body: strings.reminders.notificationBody(getDaysLeftLabel(leadDays)),
    fireAt: new Date(fireAt),
    path: getDeadlinePath(deadline),
  };
}
