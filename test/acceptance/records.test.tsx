import { fireEvent, screen } from '@testing-library/react-native';

import { listDenials } from '@/database/denials';

import { addRequest, addTreatment } from '../builders';
import { chooseOption, createTestApp, fillField, pressButton, renderApp } from '../renderApp';

async function openDenialForm() {
  const app = await createTestApp();
  const requestId = await addRequest(app.database, await addTreatment(app.database));
  await renderApp(app, `/request/${requestId}`);
  await pressButton('Add denial');
  await chooseOption('Step therapy required');
  await fillField('Decision date', '11/12/2026');
  return { app, requestId };
}

test('check 1: the first treatment and request appear on the Timeline', async () => {
  await renderApp(await createTestApp({ isOnboarded: false }));
  await pressButton('Start');
  await screen.findByText('Add your first treatment');

  await pressButton('Add treatment');
  await fillField('Name', 'Adalimumab');
  await pressButton('Save treatment');
  await pressButton('Add request');
  await fillField('Submitted date', '1/5/27');
  await pressButton('Save request');
  await screen.findByRole('button', { name: 'Edit request' });
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Edit treatment' });
  await pressButton('Back');

  expect(await screen.findByText('Treatment added')).toBeVisible();
  expect(await screen.findByText('Request submitted')).toBeVisible();
  expect(screen.queryByText('Add your first treatment')).toBeNull();
});

test('check 4: a denial sets the status and shows the pasted wording exactly', async () => {
  const wording = '  Records do not show a trial\n\nof a preferred alternative (≥ 12 weeks). ';
  const { app } = await openDenialForm();
  await app.clipboard.writeText(wording);

  fireEvent.press(screen.getByText('Paste'));
  await screen.findByDisplayValue(wording);
  await pressButton('Save denial');

  expect(await screen.findByText(wording, { normalizer: (text) => text })).toBeVisible();
  expect(screen.getAllByText('Denied')).not.toHaveLength(0);
});

test('check 5: an appeal deadline before the decision date blocks the save', async () => {
  const { app, requestId } = await openDenialForm();

  await fillField('Appeal deadline', 'Jan 16, 2026');
  await pressButton('Save denial');

  expect(await screen.findByText('Choose a date on or after Nov 12, 2026.')).toBeVisible();
  expect(await app.database.read((session) => listDenials(session, requestId))).toEqual([]);
});
