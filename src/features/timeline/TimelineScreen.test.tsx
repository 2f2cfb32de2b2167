import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadLongContentRecords, loadSampleRecords } from '../../../dev/sampleRecords';
import { addTreatment } from '../../../test/builders';
import {
  chooseOption,
  createTestApp,
  fillField,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../test/renderApp';

const SEARCH_LABEL = 'Search notes, letters, numbers';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ isPro: true });
});

async function renderSampleRecords() {
  await app.database.write(loadSampleRecords);
  await renderApp(app);
  await screen.findByText('Call with Example Health');
}

test('opens the request of a deadline card', async () => {
  await renderSampleRecords();
  await pressButton(/^Appeal deadline, 5 days left, Adalimumab/);
  expect(await screen.findByText('Appeal deadline · 5 days left')).toBeOnTheScreen();
});

test('leads from the card of many overdue deadlines to the Deadlines tab', async () => {
  await app.database.write(loadLongContentRecords);
  await renderApp(app);
  await pressButton(/Overdue deadlines/);
  expect(await screen.findByText('Overdue 112 days')).toBeOnTheScreen();
});

test('has no Person filter while all treatments are for one person', async () => {
  await addTreatment(app.database, { patientName: 'Mom' });
  await renderApp(app);
  await screen.findByText('Treatment added');
  expect(screen.queryByRole('button', { name: /^Person/ })).toBeNull();
});

test('filters by person', async () => {
  await renderSampleRecords();
  await pressButton('Person, Everyone');
  await chooseOption('Theo');
  await waitFor(() => expect(screen.queryByText('Call with Example Health')).toBeNull());
  expect(screen.getByText('Appeal won · Second level')).toBeOnTheScreen();
});

test('highlights a match in the text of a scanned letter', async () => {
  await renderSampleRecords();
  await fillField(SEARCH_LABEL, 'OMBUDS');
  expect(await screen.findByTestId('search-match')).toHaveTextContent('ombuds');
});

test('shows the result of the later search when the earlier one is slow', async () => {
  await renderSampleRecords();
  let releaseDatabase = () => {};
  void app.database.read(() => new Promise<void>((resolve) => (releaseDatabase = resolve)));

  await fillField(SEARCH_LABEL, 'liver');
  await waitFor(() => expect(screen.queryByText('Upcoming deadlines')).toBeNull());
  await fillField(SEARCH_LABEL, 'ombudsman');
  await act(async () => releaseDatabase());

  await screen.findByText('Denial letter.pdf');
  expect(screen.queryByText('Step therapy filed')).toBeNull();
});

test('recovers from a failed search with Retry', async () => {
  await renderSampleRecords();
  app.databaseFile.failStatementAt(0);
  await fillField(SEARCH_LABEL, 'liver');
  await pressButton('Retry');
  expect(await screen.findByTestId('search-match')).toHaveTextContent('liver');
});

test('keeps the loaded events when the next page fails', async () => {
  await renderSampleRecords();
  app.databaseFile.failStatementAt(0);
  fireEvent(screen.getByTestId('timeline'), 'endReached');
  await screen.findByText('Earlier events could not be loaded.');
  expect(screen.getByText('Call with Example Health')).toBeOnTheScreen();
});
