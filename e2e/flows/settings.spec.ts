import { expect, test } from '../support/test';

test('the chosen appearance is kept after a restart', async ({ app, page }) => {
  await app.open('/settings');
  const row = page.getByRole('button', { name: 'Appearance' });
  await row.click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(row).toContainText('Dark');

  await page.reload();

  await expect(row).toContainText('Dark');
});
