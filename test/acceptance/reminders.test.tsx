import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { reminders } from '@/database/schema';
import { getAppUrl } from '@/services/widget';

import { addRequest, addTreatment } from '../builders';
import {
  createTestApp,
  fillField,
  navigateTo,
  pressButton,
  renderApp,
  type TestApp,
  toggleSwitch,
} from '../renderApp';

let app: TestApp;
let requestId: string;

// Today is January 11, so the decision is due in 10 days.
beforeEach(async () => {
  app = await createTestApp();
  const treatmentId = await addTreatment(app.database);
  requestId = await addRequest(app.database, treatmentId, { decisionDueOn: '2027-01-21' });
});

async function setThreeDayReminder() {
  await pressButton('Set reminder for Decision due · Jan 21');
  fireEvent.press(await screen.findByRole('checkbox', { name: /3 days before/ }));
  await screen.findByRole('checkbox', { name: /3 days before/, checked: true });
}

test('check 6: a 3-day reminder on a date 10 days away fires in 7 days at 09:00', async () => {
  await renderApp(app, '/reminders');
  await toggleSwitch('Deadline reminders', true);
  navigateTo(`/request/${requestId}`);

  await setThreeDayReminder();

  expect(app.notifications.getScheduled()).toMatchObject([
    { fireAt: new Date('2027-01-18T09:00:00-05:00') },
  ]);
});

test('check 7: with permission refused, a reminder is saved as inactive under a banner', async () => {
  app.notifications.setMode('refuse');
  await renderApp(app, `/request/${requestId}`);

  await setThreeDayReminder();

  expect(screen.getByText(/saved but inactive until you allow notifications/)).toBeVisible();
  expect(await app.database.read(({ orm }) => orm.select().from(reminders))).toMatchObject([
    { leadDays: 3, active: false },
  ]);
  expect(app.notifications.getScheduled()).toEqual([]);
});

test('the permission banner leads to device settings', async () => {
  app.notifications.setMode('refuse');
  await renderApp(app, '/reminders');
  await toggleSwitch('Deadline reminders', true);

  await pressButton('Open device settings');

  expect(app.notifications.getSettingsOpenCount()).toBe(1);
});

test('a lead time that has passed is disabled, with the reason', async () => {
  await renderApp(app, `/request/${requestId}`);

  await pressButton('Set reminder for Decision due · Jan 21');

  expect(
    await screen.findByRole('checkbox', { name: /Jan 7 at 9:00 AM has passed/ }),
  ).toBeDisabled();
});

test('an edit that puts a reminder in the past saves, and says so', async () => {
  await renderApp(app, `/request/${requestId}`);
  await setThreeDayReminder();
  await pressButton('Done');
  navigateTo(`/request/${requestId}/edit`);

  await fillField('Decision due', '1/12/27');
  await pressButton(/^Save/);

  expect(await screen.findByText(/A reminder is now inactive/)).toBeOnTheScreen();
  await waitFor(() => expect(app.notifications.getScheduled()).toEqual([]));
});

test('a pressed notification opens its request', async () => {
  await renderApp(app, '/reminders');
  await screen.findByText('No reminders yet');

  act(() => app.notifications.pressNotification(`/request/${requestId}`));

  expect(await screen.findByRole('button', { name: /^Set reminder for/ })).toBeVisible();
});

test('a notification that starts the app opens its request', async () => {
  app.notifications.pressNotification(`/request/${requestId}`);

  await renderApp(app);

  expect(await screen.findByRole('button', { name: 'More actions' })).toBeVisible();
});

test('a widget link opens its request', async () => {
  await renderApp(app, getAppUrl(`/request/${requestId}`));

  expect(await screen.findByRole('button', { name: 'More actions' })).toBeVisible();
});

test('a widget link to an unknown record explains that it is gone', async () => {
  await renderApp(app, getAppUrl('/request/unknown'));

  expect(await screen.findByText('This record is not here')).toBeVisible();
});
