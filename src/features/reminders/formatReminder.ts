import type { CalendarDate } from '@/domain/calendarDate';
import type { OpenDeadline } from '@/domain/deadline';
import { type FireTime, REMINDER_TIME } from '@/domain/reminder';
import { strings } from '@/i18n';
import { formatShortDate, formatTime } from '@/i18n/formatDate';
import { getDeadlineTitle } from '@/i18n/formatDeadline';
import { joinDetails } from '@/i18n/joinDetails';

/** "Appeal deadline · Jan 16" */
export function formatDeadlineLabel(deadline: OpenDeadline, today: CalendarDate): string {
  return joinDetails(getDeadlineTitle(deadline), formatShortDate(deadline.dueOn, today));
}

/** "Jan 13 at 9:00 AM" */
export function formatFireTime({ fireOn, isPast }: FireTime, today: CalendarDate): string {
  const format = isPast ? strings.reminders.pastFireTime : strings.reminders.fireTime;
  return format(formatShortDate(fireOn, today), formatTime(REMINDER_TIME));
}
