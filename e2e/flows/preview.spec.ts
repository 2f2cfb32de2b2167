import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('the panel loads the sample records, and Reset removes them', async ({ page }) => {
  await pressButton(page, 'Load sample records');
  await expect(page.getByText('Adalimumab').first()).toBeVisible();

  await pressButton(page, 'Reset');
  await pressButton(page, 'Start');

  await expect(page.getByText('Add your first treatment')).toBeVisible();
});

test('the mode of a fake survives a reload', async ({ page }) => {
  await page.getByLabel('billing').selectOption('unreachable');

  await page.reload();

  await expect(page.getByLabel('billing')).toHaveValue('unreachable');
});

test('the clock survives a reload', async ({ app, page }) => {
  await app.setNow('2030-06-03T16:00:00Z');

  await page.reload();

  await expect(page.getByRole('complementary')).toContainText('June 3, 2030');
});
