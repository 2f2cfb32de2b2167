import { getFireTime, listLeadDays } from './reminder';

const currentTime = { now: '2027-01-11T15:00:00.000Z', timeZone: 'America/New_York' };

describe('getFireTime', () => {
  test('is 09:00 local time before a daylight saving change that precedes the due date', () => {
    expect(getFireTime('2027-03-17', 7, currentTime).fireAt).toBe('2027-03-10T14:00:00.000Z');
  });

  test('is 09:00 local time on the day of the change', () => {
    expect(getFireTime('2027-03-17', 3, currentTime).fireAt).toBe('2027-03-14T13:00:00.000Z');
  });

  test.each([
    ['2027-01-11T13:59:59.999Z', false],
    ['2027-01-11T14:00:00.000Z', true],
  ])('at %s has isPast %s for a reminder of that morning', (now, expected) => {
    expect(getFireTime('2027-01-11', 0, { ...currentTime, now }).isPast).toBe(expected);
  });
});

describe('listLeadDays', () => {
  test('offers up to 14 days for an appeal deadline', () => {
    expect(listLeadDays('appeal_deadline')).toEqual([0, 1, 3, 7, 14]);
  });

  test('also offers 30 days for the end of an approval', () => {
    expect(listLeadDays('approval_end')).toEqual([0, 1, 3, 7, 14, 30]);
  });
});
