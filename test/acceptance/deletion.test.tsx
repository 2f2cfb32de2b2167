import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { deleteRecord } from '@/database/deletionBatch';

import { createNodeFileStore } from '../../dev/node/fileStore';
import { addAttachment, addRequest, addTreatment } from '../builders';
import { createTestApp, navigateTo, pressButton, renderApp } from '../renderApp';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'onrecord-check-9-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

test('check 8: a deleted treatment is restored with its requests', async () => {
  const app = await createTestApp();
  const treatmentId = await addTreatment(app.database, { name: 'Adalimumab' });
  await addRequest(app.database, treatmentId, { insurer: 'Example Health' });
  await renderApp(app, `/treatment/${treatmentId}`);
  await pressButton('More actions');
  await pressButton('Delete treatment');
  await screen.findByText('Treatment deleted');

  navigateTo('/recently-deleted');
  expect(await screen.findByText('30 days left')).toBeOnTheScreen();
  await pressButton('Restore Adalimumab');
  await screen.findByText('Treatment restored');

  navigateTo(`/treatment/${treatmentId}`);
  expect(await screen.findByRole('button', { name: /Example Health/ })).toBeOnTheScreen();
});

test('check 9: a launch 31 days after a deletion removes the item and its file', async () => {
  const testApp = await createTestApp();
  const app = {
    ...testApp,
    fileStore: { ...testApp.fileStore, ...createNodeFileStore(rootDirectory) },
  };
  const requestId = await addRequest(app.database, await addTreatment(app.database));
  const owner = { ownerType: 'request', ownerId: requestId } as const;
  await addAttachment(app.database, owner, { localPath: 'letter.pdf' });
  await app.fileStore.write(app.fileStore.getStoredUri('letter.pdf'), '%PDF-1.7');
  await app.database.write((session) => deleteRecord(session, 'request', requestId));
  await renderApp(app, '/recently-deleted');
  await screen.findByText('30 days left');
  expect(await app.fileStore.listStored()).toEqual(['letter.pdf']);
  screen.unmount();

  app.clock.advanceBy(31 * millisecondsInDay);
  await renderApp(app, '/recently-deleted');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  expect(await app.fileStore.listStored()).toEqual([]);
});
