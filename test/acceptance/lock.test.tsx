import { act, screen } from '@testing-library/react-native';

import { addRequest, addTreatment } from '../builders';
import {
  createTestApp,
  fillField,
  navigateTo,
  pressButton,
  renderApp,
  type TestApp,
} from '../renderApp';

const LOCKED_TITLE = 'Your records are locked';

async function createLockedApp() {
  const app = await createTestApp();
  const treatmentId = await addTreatment(app.database);
  const requestId = await addRequest(app.database, treatmentId);
  app.lockFlagStore.setMode('on');
  return { app, treatmentId, requestPath: `/request/${requestId}` };
}

async function returnAfter({ appLifecycle, clock }: TestApp, seconds: number) {
  await act(async () => appLifecycle.setState('background'));
  clock.advanceBy(seconds * 1000);
  await act(async () => appLifecycle.setState('active'));
}

async function unlock(app: TestApp) {
  app.authenticator.setMode('succeed');
  await pressButton('Unlock');
}

async function expectOnlyLockScreen() {
  await screen.findByText(LOCKED_TITLE);
  await screen.findAllByText(/Adalimumab/, { includeHiddenElements: true });
  expect(screen.queryAllByText(/Adalimumab/)).toEqual([]);
}

test('check 12: after 2 minutes in the background, biometrics are requested before any data shows', async () => {
  const { app } = await createLockedApp();
  await renderApp(app);
  await screen.findAllByText(/Adalimumab/);
  app.authenticator.setMode('cancel');

  await returnAfter(app, 120);

  expect(app.authenticator.promptMessages).toHaveLength(2);
  await expectOnlyLockScreen();
});

test('59 seconds in the background do not prompt', async () => {
  const { app } = await createLockedApp();
  await renderApp(app);
  await screen.findAllByText(/Adalimumab/);

  await returnAfter(app, 59);

  expect(app.authenticator.promptMessages).toHaveLength(1);
});

describe.each<[string, (app: TestApp, path: string) => Promise<void>]>([
  ['a link or the widget at launch', (app, path) => renderApp(app, path)],
  [
    'a link or the widget while running',
    async (app, path) => {
      await renderApp(app);
      await expectOnlyLockScreen();
      navigateTo(path);
    },
  ],
  [
    'a notification',
    async (app, path) => {
      app.notifications.pressNotification(path);
      await renderApp(app);
    },
  ],
])('entering by %s', (_entry, enterApp) => {
  async function enterAndCancel() {
    const { app, requestPath } = await createLockedApp();
    app.authenticator.setMode('cancel');
    await enterApp(app, requestPath);
    return app;
  }

  test('shows no record when the prompt is cancelled', async () => {
    await enterAndCancel();

    await expectOnlyLockScreen();
  });

  test('continues to the request after unlocking', async () => {
    const app = await enterAndCancel();
    await screen.findByText(LOCKED_TITLE);

    await unlock(app);

    expect(await screen.findByRole('button', { name: 'Add attachment' })).toBeVisible();
  });
});

test('the passcode unlocks after the fingerprints are removed', async () => {
  const { app } = await createLockedApp();
  app.authenticator.setMode('passcode_only');

  await renderApp(app);

  expect(await screen.findAllByText(/Adalimumab/)).not.toEqual([]);
});

test('a typed summary is kept through the lock', async () => {
  const { app, treatmentId } = await createLockedApp();
  await renderApp(app, `/communication/new?treatmentId=${treatmentId}`);
  await fillField('Summary', 'Fax received, 14 pages.');
  app.authenticator.setMode('cancel');
  await returnAfter(app, 90);

  await unlock(app);

  expect(await screen.findByDisplayValue('Fax received, 14 pages.')).toBeVisible();
});

test('a file picked during 90 seconds in the picker is kept through the lock', async () => {
  const { app, requestPath } = await createLockedApp();
  const pickDocument = app.filePicker.pickDocument;
  app.filePicker.setNextFile({ name: 'Denial letter.pdf', content: '%PDF-1.7' });
  app.filePicker.pickDocument = (mimeTypes) => {
    app.authenticator.setMode('cancel');
    app.appLifecycle.setState('background');
    app.clock.advanceBy(90_000);
    app.appLifecycle.setState('active');
    return pickDocument(mimeTypes);
  };
  await renderApp(app, requestPath);
  await pressButton('Add attachment');
  await pressButton(/Import a file/);
  await screen.findByText(LOCKED_TITLE);

  await unlock(app);

  expect(await screen.findByText(/Denial letter/)).toBeVisible();
});
