import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { setReminders } from '../support/reminderSteps';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const REQUEST_PATH = `/request/${SAMPLE_IDS.adalimumabRequest}`;

test('a refused reminder becomes active once permission is granted', async ({ app, page }) => {
  await app.open(REQUEST_PATH, { hasSampleRecords: true, modes: { notifications: 'refuse' } });
  await setReminders(page, '3 days before');
  await app.navigate('/reminders');
  await expect(page.getByText('Inactive · Jan 13')).toBeVisible();

  await app.setMode('notifications', 'granted');
  await app.sendToBackground(5);

  await expect(page.getByText('Inactive · Jan 13')).toBeHidden();
  await expect(page.getByText('Notifications are not allowed')).toBeHidden();
});

test('Undo brings back a removed reminder', async ({ app, page }) => {
  await app.open(REQUEST_PATH, { hasSampleRecords: true });
  await setReminders(page, '3 days before');
  await app.navigate('/reminders');
  await pressButton(page, /^Remove reminder/);
  await expect(page.getByText('No reminders yet')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(page.getByText('Jan 13 at 9:00 AM')).toBeVisible();
});

test('the empty list leads to the Deadlines tab', async ({ app, page }) => {
  await app.open('/reminders');

  await pressButton(page, 'See deadlines');

  await expect(page.getByRole('heading', { name: 'Deadlines', exact: true })).toBeVisible();
});
