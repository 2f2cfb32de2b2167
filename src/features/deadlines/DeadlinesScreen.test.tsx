import { screen } from '@testing-library/react-native';

import { loadSampleRecords } from '../../../dev/sampleRecords';
import { SAMPLE_IDS } from '../../../dev/samples/sampleIds';
import { createTestApp, pressButton, renderApp } from '../../../test/renderApp';

async function renderSampleRecords(initialUrl: string) {
  const app = await createTestApp({ isPro: true });
  await app.database.write(loadSampleRecords);
  await renderApp(app, initialUrl);
}

test('lists a deadline that is more than 60 days ahead', async () => {
  await renderSampleRecords('/deadlines');
  const name = 'Approval ends, 174 days left, Physical therapy · Mom, Sunday, July 4';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('opens the request of a deadline', async () => {
  await renderSampleRecords('/deadlines');
  await pressButton(/^Decision due, Overdue 2 days/);
  expect(await screen.findByText('Decision due · Overdue 2 days')).toBeOnTheScreen();
});

test('links from the follow-up banner of a request to its communication', async () => {
  await renderSampleRecords(`/request/${SAMPLE_IDS.wheelchairRequest}`);
  await pressButton('View note');
  expect(await screen.findByRole('heading', { name: /Lakeside Mobility/ })).toBeOnTheScreen();
});
