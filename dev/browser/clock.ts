import type { Clock } from '@/services/clock';

/** Runs in real time, at an adjustable offset from the computer's clock. */
export function createBrowserClock() {
  let offsetMs = 0;

  const clock: Clock = {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };

  return {
    ...clock,
    getOffsetMs: () => offsetMs,
    advanceBy(milliseconds: number) {
      offsetMs += milliseconds;
    },
    setNow(now: string | Date) {
      offsetMs = new Date(now).getTime() - Date.now();
    },
  };
}
