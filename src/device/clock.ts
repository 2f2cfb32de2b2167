import { getCalendars } from 'expo-localization';

import type { Clock } from '@/services/clock';

export function createClock(): Clock {
  return {
    getNow: () => new Date(),
    // Read on every call: Hermes keeps the launch time zone in `Date`.
    getTimeZone: () =>
      getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
