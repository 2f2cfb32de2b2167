import { act, screen, waitFor } from '@testing-library/react-native';

import { endPro } from '../../../test/endPro';
import {
  chooseOption,
  createTestApp,
  pressButton,
  renderApp,
  type TestApp,
} from '../../../test/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

async function buyLifetime(): Promise<void> {
  await pressButton('Get Lifetime for $39.99');
}

test('states the renewal terms with the price from the store', async () => {
  await renderApp(app, '/pro');
  expect(await screen.findByText(/Monthly renews at \$3\.99 each month/)).toBeOnTheScreen();
});

test('loads the prices on Retry after the store was unreachable', async () => {
  app.billing.setMode('unreachable');
  await renderApp(app, '/pro');
  await screen.findByText('The store can’t be reached');

  app.billing.setMode('succeed');
  await pressButton('Retry');

  expect(await screen.findByText('$39.99')).toBeOnTheScreen();
});

test('buys the selected plan', async () => {
  await renderApp(app, '/pro');
  await chooseOption(/Monthly/);
  await pressButton('Subscribe for $3.99 / month');
  expect(await screen.findByText('Monthly subscription.')).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['refuse', 'The store declined the purchase'],
  ['pending', 'Waiting for approval'],
] as const)('explains a purchase in mode %s', async (mode, expectedTitle) => {
  app.billing.setMode(mode);
  await renderApp(app, '/pro');
  await buyLifetime();
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('turns Pro on when a pending purchase is approved', async () => {
  app.billing.setMode('pending');
  await renderApp(app, '/pro');
  await buyLifetime();
  await screen.findByText('Waiting for approval');

  act(() => app.billing.setMode('succeed'));

  await screen.findByText('You have Pro');
  expect(screen.queryByText('Waiting for approval')).toBeNull();
});

test('continues to the interrupted form after a purchase', async () => {
  await renderApp(app, '/pro?cap=treatment&next=%2Ftreatment%2Fnew');
  await buyLifetime();
  expect(await screen.findByRole('button', { name: 'Save treatment' })).toBeOnTheScreen();
});

test('restores an earlier purchase', async () => {
  await renderApp(app, '/pro');
  await screen.findByText('$39.99');
  app.billing.setOwnedProduct('lifetime');
  await pressButton('Restore purchases');
  expect(await screen.findByText('Purchase restored')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderApp(app, '/pro');
  await pressButton('Restore purchases');
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('takes a Monthly subscriber who buys Lifetime to the subscription settings', async () => {
  app.billing.setOwnedProduct('monthly');
  await renderApp(app, '/pro');
  await screen.findByText('Monthly subscription.');
  await buyLifetime();
  await screen.findByRole('button', { name: 'Later' });

  await pressButton('Open subscriptions');

  await waitFor(() => expect(app.billing.getSubscriptionSettingsOpenCount()).toBe(1));
});

test('says that Pro has ended', async () => {
  const formerProApp = await createTestApp({ isPro: true });
  await endPro(formerProApp);
  await renderApp(formerProApp, '/pro');
  expect(await screen.findByText('Pro has ended')).toBeOnTheScreen();
});

test('shows the cached status while the store has not answered', async () => {
  const proApp = await createTestApp({ isPro: true });
  jest.spyOn(proApp.billing, 'getEntitlement').mockReturnValue(new Promise(() => {}));
  await renderApp(proApp, '/pro');
  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});
