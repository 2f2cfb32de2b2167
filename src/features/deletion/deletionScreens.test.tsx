import { fireEvent, screen } from '@testing-library/react-native';

import { deleteRecord } from '@/database/deletionBatch';
import { listDeletedBatches } from '@/database/deletionList';
import { listTreatments } from '@/database/treatments';
import type { RecordType } from '@/domain/record';

import { addRecordTree } from '../../../test/addRecordTree';
import { addTreatment } from '../../../test/builders';
import { endPro } from '../../../test/endPro';
import { createTestApp, pressButton, renderApp, type TestApp } from '../../../test/renderApp';

let app: TestApp;
let ids: Record<RecordType, string>;

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
  ids = await addRecordTree(app.database);
});

function deleteByType(recordType: RecordType): Promise<string> {
  return app.database.write((session) => deleteRecord(session, recordType, ids[recordType]));
}

async function openTreatmentList(): Promise<void> {
  await renderApp(app);
  fireEvent.press(await screen.findByRole('tab', { name: 'Treatments' }));
  await screen.findByText('1 request');
}

async function runDeleteAction(rowName: RegExp): Promise<void> {
  const row = await screen.findByRole('button', { name: rowName });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

describe('deleting', () => {
  test('can be undone above the free cap', async () => {
    await addTreatment(app.database, { name: 'Lumbar MRI' });
    await endPro(app);
    await openTreatmentList();
    await runDeleteAction(/Lumbar MRI/);
    await screen.findByText('1 treatment');

    await pressButton('Undo');

    expect(await screen.findByText('Lumbar MRI')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    await openTreatmentList();
    app.databaseFile.failStatementAt(0);

    await runDeleteAction(/Adalimumab/);

    expect(await screen.findByText(/could not be deleted/)).toBeOnTheScreen();
  });
});

describe('Recently Deleted', () => {
  test('names the deleted parent before restoring it', async () => {
    await deleteByType('communication');
    await deleteByType('treatment');
    await renderApp(app, '/recently-deleted');

    await pressButton('Restore Call with Example Health');

    expect(await screen.findByText(/This belongs to “Adalimumab”/)).toBeOnTheScreen();
  });

  test('opens the Pro page when a restore would exceed a cap', async () => {
    await deleteByType('treatment');
    await addTreatment(app.database, { name: 'Lumbar MRI' });
    await endPro(app);
    await renderApp(app, '/recently-deleted');

    await pressButton('Restore Adalimumab');

    expect(
      await screen.findByText(/Restoring this would go over.*one treatment/),
    ).toBeOnTheScreen();
  });

  test('keeps the item deleted when a restore would exceed a cap', async () => {
    await deleteByType('treatment');
    await addTreatment(app.database, { name: 'Lumbar MRI' });
    await endPro(app);
    await renderApp(app, '/recently-deleted');

    await pressButton('Restore Adalimumab');
    await screen.findByText(/Restoring this would go over/);

    expect(await app.database.read(listDeletedBatches)).toHaveLength(1);
  });

  test('says that Delete now includes items deleted earlier', async () => {
    await deleteByType('denial');
    await deleteByType('treatment');
    await renderApp(app, '/recently-deleted');

    await pressButton('Delete now: Adalimumab');

    expect(await screen.findByText(/including 1 other item/)).toBeOnTheScreen();
  });

  test('purges an item after confirmation', async () => {
    await deleteByType('attachment');
    await renderApp(app, '/recently-deleted');

    await pressButton('Delete now: Denial letter.pdf');
    await pressButton('Delete now');

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('deletes nothing when cancelled', async () => {
    await renderApp(app, '/settings');

    await pressButton(/Delete all data/);
    await pressButton('Cancel');

    await screen.findByRole('heading', { name: 'Settings' });
    expect(await app.database.read(listTreatments)).toHaveLength(1);
  });

  test('deletes the records after confirmation', async () => {
    await renderApp(app, '/settings');

    await pressButton(/Delete all data/);
    await pressButton('Delete everything');

    await screen.findByText('All data deleted');
    expect(await app.database.read(listTreatments)).toEqual([]);
  });
});
