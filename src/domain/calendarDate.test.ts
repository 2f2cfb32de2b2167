import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getNextInstant,
  getTimeOfDay,
  toInstant,
} from './calendarDate';

test('counts calendar days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-10', '2027-03-17')).toBe(7);
});

test('counts a past date as negative', () => {
  expect(countDaysBetween('2027-01-11', '2027-01-09')).toBe(-2);
});

test('adds days across a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['Pacific/Honolulu', '2027-02-28'],
  ['Pacific/Auckland', '2027-03-01'],
])('gives the day of an instant in %s', (timeZone, expectedDate) => {
  expect(getCalendarDate('2027-03-01T02:00:00.000Z', timeZone)).toBe(expectedDate);
});

test('gives the time of an instant in the time zone', () => {
  expect(getTimeOfDay('2027-01-08T16:30:00.000Z', 'America/New_York')).toBe('11:30');
});

test.each([
  ['2027-03-10', '2027-03-10T14:00:00.000Z'],
  ['2027-03-17', '2027-03-17T13:00:00.000Z'],
])('converts 09:00 on %s with the offset of that day', (date, expectedInstant) => {
  expect(toInstant(date, '09:00', 'America/New_York')).toBe(expectedInstant);
});

test('the next instant is later than the previous one when the clock was set back', () => {
  expect(getNextInstant('2027-01-11T15:00:00.000Z', '2027-01-01T00:00:00.000Z')).toBe(
    '2027-01-11T15:00:00.001Z',
  );
});
