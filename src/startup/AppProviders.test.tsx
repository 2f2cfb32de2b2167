import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { updateSettings } from '@/services/settings';

import { createDiskDatabaseFile } from '../../dev/node/databaseFile';
import { addTreatment } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { injectDatabaseFaults } from '../../test/faults/injectDatabaseFaults';
import { createTestApp, navigateTo, pressButton, renderApp } from '../../test/renderApp';
import { AppProviders } from './AppProviders';

test('a failed migration shows Retry, which opens the app', async () => {
  const services = createTestServices();
  services.databaseFile.failStatementAt(3);
  await renderApp(services);
  await screen.findByText('Your records could not be opened');
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
});

test('a database from a newer version asks for an update', async () => {
  const app = await createTestApp();
  await app.database.read(({ connection }) => connection.execute('PRAGMA user_version = 99'));
  await renderApp(app);
  expect(await screen.findByText('Update Onrecord to continue')).toBeVisible();
});

test('records open when the settings are unreadable', async () => {
  const app = await createTestApp();
  await addTreatment(app.database);
  await app.keyValueStore.setItem('settings', '{');
  await renderApp(app);
  await pressButton('Start');
  expect(await screen.findByText('Treatment added')).toBeVisible();
});

test('a damaged database is kept, and the Import screen opens', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'onrecord-damaged-'));
  const filePath = path.join(directory, 'records.db');
  const damagedContent = 'damaged '.repeat(1000);
  writeFileSync(filePath, damagedContent);
  const services = {
    ...createTestServices(),
    databaseFile: injectDatabaseFaults(createDiskDatabaseFile(filePath)),
  };
  await updateSettings(services.keyValueStore, { onboardingDone: true });
  await renderApp(services);

  await pressButton('Keep it and restore a backup');
  await pressButton('Start a new file');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeVisible();
  expect(readFileSync(`${filePath}.damaged`, 'utf8')).toBe(damagedContent);
  rmSync(directory, { recursive: true });
});

test('damage that a later query finds is reported', async () => {
  const app = await createTestApp();
  const databaseFile = injectDatabaseFaults(app.databaseFile, 'database disk image is malformed');
  await renderApp({ ...app, databaseFile });
  await screen.findByText('Add your first treatment');
  databaseFile.failStatementAt(0);
  navigateTo('/request/new');
  expect(await screen.findByText('The records file is damaged')).toBeVisible();
});

test('a rendering error shows a recovery screen that reopens the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function FaultyScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <AppProviders services={await createTestApp()}>
      <FaultyScreen />
    </AppProviders>,
  );

  await screen.findByText('Something went wrong');
  shouldThrow = false;
  await pressButton('Reopen Onrecord');

  expect(await screen.findByText('Recovered')).toBeVisible();
  consoleError.mockRestore();
});
