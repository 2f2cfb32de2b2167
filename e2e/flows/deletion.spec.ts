import { PRO_SAMPLES } from '../support/samples';
import { pressButton } from '../support/steps';
import { swipeLeft } from '../support/swipeLeft';
import { expect, test } from '../support/test';

test('a swiped row is deleted, and Undo brings it back', async ({ app, page }) => {
  await app.open('/treatments', { hasSampleRecords: true });
  const row = page.getByRole('button', { name: 'Lumbar MRI' });

  await swipeLeft(row);
  await pressButton(page, 'Delete');
  await expect(row).toBeHidden();
  await pressButton(page, 'Undo');

  await expect(row).toBeVisible();
});

test('a swipe restores an item from Recently Deleted', async ({ app, page }) => {
  await app.open('/treatments', PRO_SAMPLES);
  await swipeLeft(page.getByRole('button', { name: 'Lumbar MRI' }));
  await pressButton(page, 'Delete');
  await expect(page.getByText('Treatment deleted')).toBeVisible();
  await page.goto('/recently-deleted');

  await swipeLeft(page.getByText('With 1 request'));
  await pressButton(page, 'Restore');

  await expect(page.getByText('Nothing here')).toBeVisible();
});
