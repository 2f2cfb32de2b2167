import { swipeLeft } from '../support/swipeLeft';
import { expect, test } from '../support/test';

test('a swiped row is deleted, and Undo brings it back', async ({ app, page }) => {
  await app.open('/treatments', { hasSampleRecords: true });
  const row = page.getByRole('button', { name: 'Lumbar MRI' });

  await swipeLeft(row);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toBeVisible();
});

test('a swipe restores an item from Recently Deleted', async ({ app, page }) => {
  await app.open('/treatments', { hasSampleRecords: true, isPro: true });
  await swipeLeft(page.getByRole('button', { name: 'Lumbar MRI' }));
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Treatment deleted')).toBeVisible();
  await page.goto('/recently-deleted');

  await swipeLeft(page.getByText('With 1 request'));
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByText('Nothing here')).toBeVisible();
});
