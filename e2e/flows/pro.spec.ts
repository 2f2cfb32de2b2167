import { fillField, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test('a purchase at the treatment cap continues to the form', async ({ app, page }) => {
  await app.open('/treatments', { hasSampleRecords: true });
  await pressButton(page, 'Add a record');
  await pressButton(page, /^Treatment/);
  await expect(page.getByText('You have used the free plan’s one treatment.')).toBeVisible();

  await page.getByRole('button', { name: 'Get Lifetime' }).click();

  await expect(page.getByRole('button', { name: 'Save treatment' })).toBeVisible();
});

test('typed text survives the Pro page', async ({ app, page }) => {
  await app.open('/treatment/new', { hasSampleRecords: true });
  await fillField(page, 'Name', 'Infliximab');
  await pressButton(page, 'Save treatment');

  await page.getByRole('button', { name: 'Get Lifetime' }).click();

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Infliximab');
});
