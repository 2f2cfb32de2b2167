import { getCalendars } from 'expo-localization';

import { createClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('follows a time zone change without a restart', () => {
  const clock = createClock();
  jest
    .mocked(getCalendars)
    .mockReturnValueOnce([{ timeZone: 'America/New_York' }] as never)
    .mockReturnValueOnce([{ timeZone: 'Pacific/Auckland' }] as never);
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'America/New_York',
    'Pacific/Auckland',
  ]);
});
