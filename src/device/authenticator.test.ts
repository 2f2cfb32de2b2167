import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createAuthenticator } from './authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [SecurityLevel.NONE, 'none'],
  [SecurityLevel.SECRET, 'passcode'],
  [SecurityLevel.BIOMETRIC_WEAK, 'biometrics'],
  [SecurityLevel.BIOMETRIC_STRONG, 'biometrics'],
])('maps security level %i to %s', async (securityLevel, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(securityLevel);

  expect(await createAuthenticator().getEnrolledLevel()).toBe(expected);
});

test('resolves true for a successful prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await createAuthenticator().authenticate('Unlock')).toBe(true);
});

test('prompts with the passcode fallback', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  await createAuthenticator().authenticate('Unlock');

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each(['user_cancel', 'app_cancel', 'lockout', 'passcode_not_set', 'unknown'] as const)(
  'resolves false for %s',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await createAuthenticator().authenticate('Unlock')).toBe(false);
  },
);
