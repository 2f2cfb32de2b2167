import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { createTestApp, pressButton, renderApp, toggleSwitch } from '../../../test/renderApp';

const findLockSwitch = () => screen.findByRole('switch', { name: 'App lock' });

async function createLockedApp() {
  const app = await createTestApp();
  app.lockFlagStore.setMode('on');
  return app;
}

describe('the lock screen', () => {
  test('offers Retry while the flag is unreadable', async () => {
    const app = await createTestApp();
    app.lockFlagStore.setMode('unreadable');
    await renderApp(app, '/settings');
    await screen.findByText('The lock could not be checked');

    app.lockFlagStore.setMode('on');
    await pressButton('Retry');

    expect(await findLockSwitch()).toBeVisible();
    expect(app.authenticator.promptMessages).toEqual(['Unlock your records']);
  });

  test('explains a removed passcode, turns the lock off and opens', async () => {
    const app = await createLockedApp();
    app.authenticator.setMode('no_passcode');
    await renderApp(app, '/settings');
    await screen.findByText('This phone has no passcode');

    await pressButton('Turn off lock and open');

    expect(await findLockSwitch()).toBeVisible();
    expect(app.lockFlagStore.getMode()).toBe('off');
  });

  test('does not appear in a new installation that finds the flag of an earlier one', async () => {
    const services = createTestServices();
    services.lockFlagStore.setMode('on');
    services.authenticator.setMode('cancel');

    await renderApp(services);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
  });
});

describe('the app switcher', () => {
  test.each([
    ['on', true],
    ['off', false],
  ] as const)('with the lock %s, covered is %p', async (flagMode, expected) => {
    const app = await createTestApp();
    app.lockFlagStore.setMode(flagMode);
    await renderApp(app, '/settings');
    await findLockSwitch();

    await act(async () => app.appLifecycle.setState('inactive'));

    expect(screen.queryByTestId('privacy-cover') !== null).toBe(expected);
    expect(app.screenPrivacy.isEnabled()).toBe(expected);
  });
});

describe('the setting', () => {
  test('turns the lock on after authentication', async () => {
    const app = await createTestApp();
    await renderApp(app, '/settings');

    await toggleSwitch('App lock', true);

    await waitFor(() => expect(app.lockFlagStore.getMode()).toBe('on'));
    expect(app.authenticator.promptMessages).toEqual(['Turn on the app lock']);
  });

  test('is disabled, with the reason, on a phone without biometrics', async () => {
    const app = await createTestApp();
    app.authenticator.setMode('passcode_only');

    await renderApp(app, '/settings');

    await screen.findByText(/Set up face or fingerprint unlock/);
    // The native switch of Android has `enabled` where that of iOS has `disabled`.
    const { disabled, enabled } = (await findLockSwitch()).props;
    expect(disabled ?? enabled === false).toBe(true);
  });

  test('says so when the flag cannot be saved', async () => {
    const app = await createTestApp();
    app.lockFlagStore.setMode('read_only');
    await renderApp(app, '/settings');

    await toggleSwitch('App lock', true);

    expect(await screen.findByText('The app lock was not changed. Try again.')).toBeOnTheScreen();
  });
});
