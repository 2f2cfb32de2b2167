import { screen } from '@testing-library/react-native';

import { listRequests } from '@/database/requests';

import { addCommunication, addRequest, addTreatment } from '../builders';
import { endPro } from '../endPro';
import { createTestApp, fillField, pressButton, renderApp } from '../renderApp';

test('check 2: adding a second request on the free tier opens the Pro page', async () => {
  const app = await createTestApp();
  const treatmentId = await addTreatment(app.database);
  await addRequest(app.database, treatmentId);
  await renderApp(app, `/treatment/${treatmentId}`);

  await pressButton('Add request');

  expect(await screen.findByText('You have used the free plan’s one request.')).toBeOnTheScreen();
  expect(await app.database.read((session) => listRequests(session, treatmentId))).toHaveLength(1);
});

test('check 3: deleting one of five communications makes room for a new one', async () => {
  const app = await createTestApp();
  const treatmentId = await addTreatment(app.database);
  for (const party of ['Clinic', 'Pharmacy', 'Insurer', 'Employer']) {
    await addCommunication(app.database, treatmentId, { party });
  }
  await addCommunication(app.database, treatmentId, { party: 'Laboratory' });
  await renderApp(app, `/treatment/${treatmentId}`);

  await pressButton(/Call with Laboratory/);
  await pressButton('More actions');
  await pressButton('Delete communication');
  await screen.findByText('Communication deleted');
  await pressButton('Add communication');
  await fillField('Who it was with', 'Appeals desk');
  await fillField('Summary', 'The fax arrived.');
  await pressButton('Save communication');

  expect(await screen.findByText('Call with Appeals desk')).toBeOnTheScreen();
});

describe('check 11: after Pro has ended with three treatments', () => {
  async function createAppWithThreeTreatments() {
    const app = await createTestApp({ isPro: true });
    await addTreatment(app.database, { name: 'Adalimumab' });
    await addTreatment(app.database, { name: 'Lumbar MRI' });
    const thirdTreatmentId = await addTreatment(app.database, { name: 'Wheelchair' });
    return { app, thirdTreatmentId };
  }

  test('the third treatment can be edited', async () => {
    const { app, thirdTreatmentId } = await createAppWithThreeTreatments();
    await endPro(app);
    await renderApp(app, `/treatment/${thirdTreatmentId}`);

    await pressButton('Edit treatment');
    await fillField('Name', 'Power wheelchair');
    await pressButton('Save treatment');

    expect(await screen.findByRole('heading', { name: 'Power wheelchair' })).toBeOnTheScreen();
  });

  test('the Reports entry is hidden', async () => {
    const { app } = await createAppWithThreeTreatments();
    await renderApp(app, '/export');
    await screen.findByRole('button', { name: /Reports/ });
    screen.unmount();

    await endPro(app);
    await renderApp(app, '/export');

    await screen.findByRole('button', { name: /Markdown/ });
    expect(screen.queryByRole('button', { name: /Reports/ })).toBeNull();
  });
});
