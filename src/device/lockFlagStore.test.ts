import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { createLockFlagStore } from './lockFlagStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test.each([
  ['true', true],
  ['false', false],
  [null, false],
])('reads %p as %p', async (storedValue, expected) => {
  jest.mocked(getItemAsync).mockResolvedValue(storedValue);

  expect(await createLockFlagStore().read()).toBe(expected);
});

test('rejects when the keychain is unreadable', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(createLockFlagStore().read()).rejects.toThrow();
});

test('writes a flag that does not migrate to another phone', async () => {
  await createLockFlagStore().write(true);

  expect(setItemAsync).toHaveBeenCalledWith('lockEnabled', 'true', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
