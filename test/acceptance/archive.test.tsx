import { screen, waitFor } from '@testing-library/react-native';

import { readArchive } from '@/database/archiveExport';

import { addRecordTree } from '../addRecordTree';
import { createTestApp, navigateTo, pressButton, renderApp } from '../renderApp';

test('check 10: after export, Delete all data and import, records match and files are missing', async () => {
  const app = await createTestApp();
  const ids = await addRecordTree(app.database);
  await app.fileStore.write(app.fileStore.getStoredUri('letter.pdf'), 'letter');
  const recordsBefore = await app.database.read(readArchive);
  await renderApp(app, '/settings');

  await pressButton(/^Export and import/);
  await pressButton(/^JSON archive/);
  await waitFor(() => expect(app.shareSheet.sharedFiles).toHaveLength(1));
  const content = await app.fileStore.readBytes(app.shareSheet.sharedFiles[0]?.uri ?? '');

  await pressButton('Back');
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');
  await screen.findByText('All data deleted');
  expect((await app.database.read(readArchive)).treatments).toEqual([]);

  navigateTo('/import');
  app.filePicker.setNextFile({ name: 'Onrecord archive.json', content });
  await pressButton('Choose a file');
  await screen.findByText('Attachments are not included');
  await pressButton('Import');

  expect(await screen.findByText('1 missing file')).toBeOnTheScreen();
  expect(await app.database.read(readArchive)).toEqual(recordsBefore);
  navigateTo(`/request/${ids.request}`);
  expect(await screen.findByText(/File missing/)).toBeOnTheScreen();
});
