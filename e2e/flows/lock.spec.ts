import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test('a lock that is turned on in Settings guards the next launch', async ({ app, page }) => {
  await app.open('/settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await app.setMode('authenticator', 'cancel');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Your records are locked' })).toBeVisible();
});

test('the lock stands above an open sheet, which is still open afterwards', async ({
  app,
  page,
}) => {
  await app.open('/', { hasSampleRecords: true, modes: { lockFlagStore: 'on' } });
  const sheetAction = page.getByRole('button', { name: /^PA request/ });
  await pressButton(page, 'Add a record');
  await expect(sheetAction).toBeVisible();

  await app.setMode('authenticator', 'cancel');
  await app.sendToBackground(120);
  await expect(sheetAction).toBeHidden();

  await app.setMode('authenticator', 'succeed');
  await pressButton(page, 'Unlock');
  await expect(sheetAction).toBeVisible();
});
