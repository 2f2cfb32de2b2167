import { isExists } from 'date-fns/isExists';

import { type CalendarDate, fromLocalDate } from './calendarDate';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/;
const SEPARATORS = /[\s,./\u2010-\u2015-]+/g;

const DATE_PATTERNS = [
  /^(?<year>\d{4}) (?<month>\d{1,2}) (?<day>\d{1,2})$/,
  /^(?<month>\d{1,2}|[a-z]{3,}) (?<day>\d{1,2}) (?<year>\d{2}|\d{4})$/,
  /^(?<day>\d{1,2}) (?:of )?(?<month>[a-z]{3,}) (?<year>\d{2}|\d{4})$/,
  /^(?<month>\d{2})(?<day>\d{2})(?<year>\d{4})$/,
];

const FIRST_YEAR = 1900;
const FIRST_SHORT_YEAR_OF_1900S = 70;

function parseMonthIndex(month: string): number {
  return /^\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(month));
}

function parseYear(year: string): number {
  if (year.length === 4) return Number(year);
  return Number(year) + (Number(year) < FIRST_SHORT_YEAR_OF_1900S ? 2000 : 1900);
}

/** Numeric dates are month first. Returns null when `text` is incomplete or an impossible date. */
export function parseTypedDate(text: string): CalendarDate | null {
  const normalizedText = text
    .toLowerCase()
    .replace(SEPARATORS, ' ')
    .trim()
    .replace(WEEKDAY_PREFIX, '')
    .replace(ORDINAL_SUFFIX, '');
  const parts = DATE_PATTERNS.map((pattern) => pattern.exec(normalizedText)?.groups).find(Boolean);
  if (!parts?.year || !parts.month) return null;

  const year = parseYear(parts.year);
  const monthIndex = parseMonthIndex(parts.month);
  const day = Number(parts.day);
  if (year < FIRST_YEAR || !isExists(year, monthIndex, day)) return null;
  return fromLocalDate(new Date(year, monthIndex, day, 12));
}
