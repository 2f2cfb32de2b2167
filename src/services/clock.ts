import { type CalendarDate, getCalendarDate } from '@/domain/calendarDate';

export interface Clock {
  getNow(): Date;
  /** The current IANA time zone. It can change while the app runs. */
  getTimeZone(): string;
}

export function getToday(clock: Clock): CalendarDate {
  return getCalendarDate(clock.getNow(), clock.getTimeZone());
}
