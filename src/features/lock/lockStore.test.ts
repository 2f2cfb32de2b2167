import { createFakeAppLifecycle } from '../../../dev/appLifecycle.fake';
import { createFakeAuthenticator } from '../../../dev/authenticator.fake';
import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeLockFlagStore } from '../../../dev/lockFlagStore.fake';
import { createLockStore } from './lockStore';

type AuthenticatorMode = ReturnType<typeof createFakeAuthenticator>['modes'][number];
type FlagMode = ReturnType<typeof createFakeLockFlagStore>['modes'][number];

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function createLock(flagMode: FlagMode, authenticatorMode: AuthenticatorMode = 'succeed') {
  const services = {
    appLifecycle: createFakeAppLifecycle(),
    authenticator: createFakeAuthenticator(),
    clock: createFakeClock(),
    lockFlagStore: createFakeLockFlagStore(),
  };
  services.lockFlagStore.setMode(flagMode);
  services.authenticator.setMode(authenticatorMode);
  const { getState } = createLockStore(services);
  services.appLifecycle.subscribe(getState().handleLifecycleChange);

  return {
    ...services,
    getState,
    getPromptCount: () => services.authenticator.promptMessages.length,
    async leaveApp(seconds: number, state: 'background' | 'inactive' = 'background') {
      services.appLifecycle.setState(state);
      services.clock.advanceBy(seconds * 1000);
      services.appLifecycle.setState('active');
      await flushPromises();
    },
  };
}

async function launchLock(flagMode: FlagMode, authenticatorMode?: AuthenticatorMode) {
  const lock = createLock(flagMode, authenticatorMode);
  await lock.getState().load();
  return lock;
}

describe('at launch', () => {
  test.each([
    ['off', 'cancel', 'unlocked'],
    ['on', 'succeed', 'unlocked'],
    ['on', 'cancel', 'locked'],
    ['on', 'passcode_only', 'unlocked'],
    ['on', 'no_passcode', 'passcodeRemoved'],
    ['on', 'error', 'promptFailed'],
    ['unreadable', 'succeed', 'unreadable'],
  ] as const)('flag %s and authenticator %s give %s', async (flag, authenticator, expected) => {
    const lock = await launchLock(flag, authenticator);

    expect(lock.getState().status).toBe(expected);
  });

  test('waits with the prompt until the app is active', async () => {
    const lock = createLock('on');
    lock.appLifecycle.setState('inactive');
    await lock.getState().load();
    expect(lock.getPromptCount()).toBe(0);

    lock.appLifecycle.setState('active');
    await flushPromises();

    expect(lock.getPromptCount()).toBe(1);
  });
});

describe('on return from the background', () => {
  test.each([
    [59, 'unlocked'],
    [60, 'locked'],
    [-1, 'locked'],
  ])('%i seconds later the status is %s', async (seconds, expected) => {
    const lock = await launchLock('on');
    lock.authenticator.setMode('cancel');

    await lock.leaveApp(seconds);

    expect(lock.getState().status).toBe(expected);
  });

  test('does not prompt when the lock is off', async () => {
    const lock = await launchLock('off');

    await lock.leaveApp(600);

    expect(lock.getPromptCount()).toBe(0);
  });

  test('does not count time under a system dialog', async () => {
    const lock = await launchLock('on');

    await lock.leaveApp(600, 'inactive');

    expect(lock.getPromptCount()).toBe(1);
  });

  test('does not add separate absences together', async () => {
    const lock = await launchLock('on');

    await lock.leaveApp(40);
    await lock.leaveApp(40);

    expect(lock.getPromptCount()).toBe(1);
  });

  test('is locked by the time the app counts as active', async () => {
    const lock = await launchLock('on');
    lock.appLifecycle.setState('background');
    lock.clock.advanceBy(120_000);

    lock.appLifecycle.setState('active');

    expect(lock.getState()).toMatchObject({ isAppActive: true, status: 'locked' });
  });
});

describe('the prompt', () => {
  test('does not reappear by itself after a cancel', async () => {
    const lock = await launchLock('on', 'cancel');

    await lock.leaveApp(1);

    expect(lock.getPromptCount()).toBe(1);
  });

  test('appears once for a double tap', async () => {
    const lock = await launchLock('on', 'cancel');

    await Promise.all([lock.getState().unlock(), lock.getState().unlock()]);

    expect(lock.getPromptCount()).toBe(2);
  });

  test('is not repeated after a slow passcode entry in the background', async () => {
    const lock = await launchLock('on', 'cancel');
    lock.authenticator.setMode('passcode_only');

    const unlocking = lock.getState().unlock();
    lock.appLifecycle.setState('background');
    lock.clock.advanceBy(90_000);
    await unlocking;
    lock.appLifecycle.setState('active');

    expect(lock.getState().status).toBe('unlocked');
  });
});

describe('setEnabled', () => {
  test.each([
    ['off', 'succeed', 'on'],
    ['off', 'cancel', 'off'],
    ['off', 'no_passcode', 'off'],
    ['on', 'succeed', 'off'],
    ['on', 'cancel', 'on'],
    ['on', 'passcode_only', 'off'],
    ['on', 'no_passcode', 'off'],
  ] as const)('toggling %s with authenticator %s stores %s', async (flag, mode, expected) => {
    const lock = await launchLock(flag);
    lock.authenticator.setMode(mode);

    await lock.getState().setEnabled(flag === 'off');

    expect(lock.lockFlagStore.getMode()).toBe(expected);
  });

  test('leaves the lock off when the flag cannot be written', async () => {
    const lock = await launchLock('read_only');

    await expect(lock.getState().setEnabled(true)).rejects.toThrow();

    expect(lock.getState().isEnabled).toBe(false);
  });
});
