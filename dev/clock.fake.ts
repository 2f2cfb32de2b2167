import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  setNow(now: string | Date): void;
  setTimeZone(timeZone: string): void;
  advanceBy(milliseconds: number): void;
}

/** The time changes only through `setNow` and `advanceBy`. */
export function createFakeClock(
  initialNow: string | Date = '2027-01-11T15:00:00.000Z',
  initialTimeZone = 'America/New_York',
): FakeClock {
  let time = new Date(initialNow).getTime();
  let currentTimeZone = initialTimeZone;
  return {
    getNow: () => new Date(time),
    getTimeZone: () => currentTimeZone,
    setNow(now) {
      time = new Date(now).getTime();
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
    advanceBy(milliseconds) {
      time += milliseconds;
    },
  };
}
