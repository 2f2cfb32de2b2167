import { format } from 'date-fns/format';

import { type CalendarDate, type TimeOfDay, toLocalDate } from '@/domain/calendarDate';

/** "Jan 16, 2027" */
export function formatDate(date: CalendarDate): string {
  return format(toLocalDate(date), 'MMM d, yyyy');
}

export function formatOptionalDate(date: CalendarDate | null): string | null {
  return date && formatDate(date);
}

/** "Jan 16" in the year of `today`, otherwise "Jan 16, 2027". */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return isSameYear(date, today) ? formatMonthAndDay(date) : formatDate(date);
}

/** "Jan 16" */
export function formatMonthAndDay(date: CalendarDate): string {
  return format(toLocalDate(date), 'MMM d');
}

/** "Saturday, January 16" in the year of `today`, otherwise "Saturday, January 16, 2027". */
export function formatWeekdayDate(date: CalendarDate, today: CalendarDate): string {
  const pattern = isSameYear(date, today) ? 'EEEE, MMMM d' : 'EEEE, MMMM d, yyyy';
  return format(toLocalDate(date), pattern);
}

/** "January 2027" */
export function formatMonth(date: CalendarDate): string {
  return format(toLocalDate(date), 'MMMM yyyy');
}

/** "4:30 PM" */
export function formatTime(time: TimeOfDay): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

function isSameYear(date: CalendarDate, otherDate: CalendarDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}
