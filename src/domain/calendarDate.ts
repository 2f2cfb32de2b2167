import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** A day without a time or a time zone, as `YYYY-MM-DD`. Sorts and compares as a string. */
export type CalendarDate = string;

/** A UTC timestamp in the format of `Date.toISOString`. Sorts and compares as a string. */
export type Instant = string;

/** A wall-clock time, as `HH:mm`. */
export type TimeOfDay = string;

const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';
const MAX_YEARS_AHEAD = 10;

function splitCalendarDate(date: CalendarDate): [year: number, monthIndex: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

/** Returns local noon of `date`, for libraries that take a `Date` and read only its local day. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(...splitCalendarDate(date), 12);
}

export function fromLocalDate(date: Date): CalendarDate {
  return lightFormat(date, CALENDAR_DATE_FORMAT);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromLocalDate(addDays(toLocalDate(date), dayCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

export function getLatestAllowedDate(today: CalendarDate): CalendarDate {
  return fromLocalDate(addYears(toLocalDate(today), MAX_YEARS_AHEAD));
}

// Hermes keeps the launch time zone in `Date`, so every conversion takes `timeZone` explicitly.

export function getCalendarDate(instant: Instant | Date, timeZone: string): CalendarDate {
  return lightFormat(new TZDate(new Date(instant), timeZone), CALENDAR_DATE_FORMAT);
}

export function getTimeOfDay(instant: Instant | Date, timeZone: string): TimeOfDay {
  return lightFormat(new TZDate(new Date(instant), timeZone), 'HH:mm');
}

export function toInstant(date: CalendarDate, time: TimeOfDay, timeZone: string): Instant {
  const hour = Number(time.slice(0, 2));
  const minute = Number(time.slice(3, 5));
  const zonedDate = new TZDate(...splitCalendarDate(date), hour, minute, timeZone);
  return new Date(zonedDate.getTime()).toISOString();
}

/** Returns `now`, or one millisecond after `previous` if the clock has not passed `previous`. */
export function getNextInstant(previous: Instant, now: Instant): Instant {
  return now > previous ? now : new Date(Date.parse(previous) + 1).toISOString();
}
