import { screen, waitFor } from '@testing-library/react-native';

import { addRecordTree } from '../../../test/addRecordTree';
import { addTreatment } from '../../../test/builders';
import {
  createArchiveWithReminder,
  createMinimalArchive,
} from '../../../test/createMinimalArchive';
import { createTestApp, pressButton, renderApp, type TestApp } from '../../../test/renderApp';

async function waitForSharedUri({ shareSheet }: TestApp): Promise<string> {
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  return shareSheet.sharedFiles[0]?.uri ?? '';
}

async function chooseFile(app: TestApp, content: string): Promise<void> {
  await renderApp(app, '/import');
  app.filePicker.setNextFile({ name: 'archive.json', content });
  await pressButton('Choose a file');
}

test.each([
  [true, 1],
  [false, 0],
])('with isPro %s, Export has %d Reports entries', async (isPro, entryCount) => {
  await renderApp(await createTestApp({ isPro }), '/export');
  await screen.findByText('JSON archive');

  await waitFor(() => expect(screen.queryAllByText('Reports')).toHaveLength(entryCount));
});

test('Export shows a failure to write the archive', async () => {
  const app = await createTestApp();
  await renderApp(app, '/export');
  app.fileStore.setMode('full');

  await pressButton(/^JSON archive/);

  expect(await screen.findByText('The file was not shared')).toBeOnTheScreen();
});

test('the Markdown of a treatment is shared under its name', async () => {
  const app = await createTestApp();
  const treatmentId = await addTreatment(app.database, { name: 'Humira 40 mg/0.4 mL' });
  await renderApp(app, `/export?treatmentId=${treatmentId}`);

  await pressButton(/^Markdown/);
  await pressButton('Share Markdown');

  expect(await waitForSharedUri(app)).toMatch(/\/Humira 40 mg 0\.4 mL 2027-01-11\.md$/);
});

test('the Markdown preview shows image and link syntax as text', async () => {
  const app = await createTestApp();
  const name = '![scan](a.png) [portal](b.html)';
  await addTreatment(app.database, { name });

  await renderApp(app, '/export/markdown');

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('a full backup goes to the share sheet and shows its date', async () => {
  const app = await createTestApp();
  await addRecordTree(app.database);
  await renderApp(app, '/backup');

  await pressButton('Create full backup');

  expect(await waitForSharedUri(app)).toMatch(/\/Onrecord backup 2027-01-11\.zip$/);
  expect(await screen.findByText('Last backup created Jan 11, 2027')).toBeOnTheScreen();
});

test('Cancel stops a backup', async () => {
  const app = await createTestApp();
  await renderApp(app, '/backup');
  let resumeBackup = () => {};
  app.fileStore.getFreeByteCount = () =>
    new Promise((resolve) => (resumeBackup = () => resolve(Infinity)));
  await pressButton('Create full backup');

  await pressButton('Cancel');
  resumeBackup();

  expect(await screen.findByText('No backup created yet')).toBeOnTheScreen();
  expect(app.shareSheet.sharedFiles).toEqual([]);
});

test('Import names the cause of a rejection', async () => {
  await chooseFile(await createTestApp(), '{"schemaVersion": 2}');

  expect(await screen.findByText(/has schemaVersion 2/)).toBeOnTheScreen();
});

test('Import shows a failed write and lets the user try again', async () => {
  const app = await createTestApp();
  await chooseFile(app, JSON.stringify(createMinimalArchive()));
  await screen.findByText('To add');
  app.databaseFile.failStatementAt(20);
  await pressButton('Import');
  await screen.findByText('Nothing was imported');

  await pressButton('Import');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('Import offers to turn on the reminders that it brought', async () => {
  await chooseFile(await createTestApp(), JSON.stringify(createArchiveWithReminder()));
  await screen.findByText('To add');

  await pressButton('Import');

  expect(await screen.findByRole('button', { name: 'Turn on reminders' })).toBeOnTheScreen();
});

test('leaving Import removes the copy of the picked file', async () => {
  const app = await createTestApp();
  await chooseFile(app, JSON.stringify(createMinimalArchive()));
  await screen.findByText('To add');

  await pressButton('Back');

  await waitFor(() => expect(app.fileStore.listCached()).toEqual([]));
});
