import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createSystemLinks } from './systemLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

test('the dial link holds only keypad characters', async () => {
  await createSystemLinks().dial('(800) 555-0142?body=text');
  expect(openURL).toHaveBeenCalledWith('tel:8005550142');
});

test('a rejected dial link is a failure, except on iOS, where it is a cancelled prompt', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL: tel:8005550142'));
  const [result] = await Promise.allSettled([createSystemLinks().dial('800-555-0142')]);
  expect(result.status).toBe(Platform.OS === 'ios' ? 'fulfilled' : 'rejected');
});
