import { openURL } from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import { createAppLifecycle } from './appLifecycle';
import { createClock } from './clock';
import { createSystemLinks } from './systemLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('the clock follows a time zone change without a restart', () => {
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

test('the dial link holds only keypad characters', async () => {
  await createSystemLinks().dial('(800) 555-0142?body=text');
  expect(openURL).toHaveBeenCalledWith('tel:8005550142');
});

test('a rejected dial link is a failure, except on iOS, where it is a cancelled prompt', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL: tel:8005550142'));
  const [result] = await Promise.allSettled([createSystemLinks().dial('800-555-0142')]);
  expect(result.status).toBe(Platform.OS === 'ios' ? 'fulfilled' : 'rejected');
});

test('an unknown app state is reported as inactive', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);
  addEventListener.mock.lastCall?.[1]('unknown');
  expect(listener).toHaveBeenCalledWith('inactive');
});
