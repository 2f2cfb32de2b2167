import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addReference, addRequest, addTreatment } from '../../../test/builders';
import { createTestApp, fillField, pressButton, renderApp } from '../../../test/renderApp';

const COPY_BUTTON = 'Copy Authorization number PA-2026-0048291';

async function openRequestWithReference() {
  const app = await createTestApp();
  const ownerId = await addRequest(app.database, await addTreatment(app.database));
  await addReference(app.database, { ownerType: 'request', ownerId });
  await renderApp(app, `/request/${ownerId}`);
  return app;
}

test('pressing a number copies it', async () => {
  const app = await openRequestWithReference();

  await pressButton(COPY_BUTTON);

  await screen.findByText('Authorization number copied');
  expect(await app.clipboard.readText()).toBe('PA-2026-0048291');
});

test('an added number appears on its request', async () => {
  await openRequestWithReference();
  await pressButton('Add reference number');
  await fillField('Number', 'CL-778');

  await pressButton('Save number');

  expect(await screen.findByText('CL-778')).toBeOnTheScreen();
});

test('an edited number appears on its request', async () => {
  await openRequestWithReference();
  await pressButton('Edit Authorization number PA-2026-0048291');
  await fillField('Number', 'PA-2027-1');

  await pressButton('Save number');

  expect(await screen.findByText('PA-2027-1')).toBeOnTheScreen();
});

test('deleting a number closes its changed form without a prompt', async () => {
  await openRequestWithReference();
  await pressButton('Edit Authorization number PA-2026-0048291');
  await fillField('Number', 'PA-2027-1');

  await pressButton(/^Delete reference/);

  expect(await screen.findByRole('button', { name: 'Edit request' })).toBeVisible();
});

test('a screen reader can delete a number without swiping', async () => {
  await openRequestWithReference();
  const row = await screen.findByRole('button', { name: COPY_BUTTON });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  await waitFor(() => expect(screen.queryByText('PA-2026-0048291')).toBeNull());
});
