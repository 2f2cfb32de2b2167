import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp, pressButton, renderApp } from '../../../test/renderApp';

test('a link opens its tab from a cold start', async () => {
  await renderApp(await createTestApp(), '/deadlines');
  expect(await screen.findByRole('tab', { name: 'Deadlines' })).toBeSelected();
});

test('a tab opens its screen', async () => {
  await renderApp(await createTestApp());
  fireEvent.press(await screen.findByRole('tab', { name: 'Treatments' }));
  expect(await screen.findByText('No treatments yet')).toBeVisible();
});

test('adding a request before any treatment leads to the treatment form', async () => {
  await renderApp(await createTestApp());
  await pressButton('Add a record');
  await pressButton(/PA request/);
  await screen.findByText('Start with the treatment');
  await pressButton('Add treatment');
  expect(await screen.findByLabelText('Name')).toBeVisible();
});
