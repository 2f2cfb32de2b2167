import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findDraft } from '@/database/drafts';
import { listTreatments } from '@/database/treatments';

import { addRequest, addTreatment } from '../../../../test/builders';
import {
  createTestApp,
  fillField,
  navigateTo,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../../test/renderApp';

const readDraft = (app: TestApp) =>
  app.database.read((session) => findDraft(session, 'treatment:new'));

async function typeTreatmentName() {
  const app = await createTestApp({ isPro: true });
  await renderApp(app, '/treatment/new');
  await fillField('Name', 'Adalimumab');
  await waitFor(async () => expect(await readDraft(app)).not.toBeNull());
  return app;
}

test('a draft is still there after the app is restarted', async () => {
  const app = await typeTreatmentName();
  screen.unmount();
  await renderApp(app, '/treatment/new');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Adalimumab');
});

test('Start over empties a restored draft', async () => {
  const app = await typeTreatmentName();
  screen.unmount();
  await renderApp(app, '/treatment/new');
  await pressButton('Start over');
  await waitFor(async () => expect(await readDraft(app)).toBeNull());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('moving to the background stores the draft at once', async () => {
  const app = await typeTreatmentName();
  await fillField('Notes', 'Every two weeks');
  await act(async () => app.appLifecycle.setState('background'));
  expect((await readDraft(app))?.content).toEqual({ name: 'Adalimumab', notes: 'Every two weeks' });
});

test('saving removes the draft', async () => {
  const app = await typeTreatmentName();
  await fillField('Notes', 'Typed just before the save');
  await pressButton('Save treatment');
  await screen.findByRole('button', { name: 'Edit treatment' });
  expect(await readDraft(app)).toBeNull();
});

test('a double tap saves once', async () => {
  const app = await typeTreatmentName();
  const saveButton = screen.getByRole('button', { name: 'Save treatment' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByRole('button', { name: 'Edit treatment' });
  expect(await app.database.read(listTreatments)).toHaveLength(1);
});

test('a failed save shows an error', async () => {
  const app = await typeTreatmentName();
  app.databaseFile.failStatementAt(0);
  await pressButton('Save treatment');
  expect(await screen.findByText(/This could not be saved/)).toBeVisible();
});

test('a failed save keeps the typed text', async () => {
  const app = await typeTreatmentName();
  app.databaseFile.failStatementAt(0);
  await pressButton('Save treatment');
  await screen.findByText(/This could not be saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Adalimumab');
});

test('a failed save can be repeated', async () => {
  const app = await typeTreatmentName();
  app.databaseFile.failStatementAt(0);
  await pressButton('Save treatment');
  await screen.findByText(/This could not be saved/);
  await pressButton('Save treatment');
  expect(await screen.findByRole('button', { name: 'Edit treatment' })).toBeVisible();
});

test('Keep editing stays on a changed form', async () => {
  await typeTreatmentName();
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Adalimumab');
});

test('Discard leaves the form and removes the draft', async () => {
  const app = await typeTreatmentName();
  await pressButton('Close');
  await pressButton('Discard');
  await screen.findByText('Add your first treatment');
  expect(await readDraft(app)).toBeNull();
});

test('an unchanged form closes without a prompt', async () => {
  await renderApp(await createTestApp());
  navigateTo('/treatment/new');
  await pressButton('Close');
  expect(await screen.findByText('Add your first treatment')).toBeVisible();
});

describe('Count days', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    const requestId = await addRequest(app.database, await addTreatment(app.database));
    await renderApp(app, `/denial/new?requestId=${requestId}`);
    await fillField('Decision date', '11/12/26');
    await pressButton('Count days for Appeal deadline');
    await fillField('Number of days', '65');
  });

  test('shows the weekday of the result', async () => {
    expect(await screen.findByText('Saturday, January 16')).toBeVisible();
  });

  test('leaves the field empty until the date is confirmed', async () => {
    await screen.findByText('Saturday, January 16');

    expect(
      screen.getByLabelText('Appeal deadline', { includeHiddenElements: true }),
    ).toHaveDisplayValue('');
  });

  test('fills the field when the date is confirmed', async () => {
    await pressButton('Use this date');

    expect(await screen.findByLabelText('Appeal deadline')).toHaveDisplayValue('Jan 16, 2027');
  });
});
