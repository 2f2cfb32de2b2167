import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

defineScreens('deadlineReference', {
  'all-plan-types': async ({ app, page }) => {
    await app.open('/deadline-reference');
    await expect(page.getByRole('heading', { name: 'Employer plan' })).toBeVisible();
  },
  'one-plan-type': async ({ app, page }) => {
    await app.open('/deadline-reference?planType=medicare_part_d');
    await expect(page.getByText('File an appeal (redetermination)')).toBeVisible();
  },
  'long-content': async ({ app, page }) => {
    await app.open('/deadline-reference?planType=employer');
    await page.getByRole('searchbox').fill('federal process');
    await page.getByText('Send evidence to the outside reviewer').scrollIntoViewIfNeeded();
  },
  'no-results': async ({ app, page }) => {
    await app.open('/deadline-reference?planType=tricare');
    await page.getByRole('searchbox').fill('formulary');
    await expect(page.getByText('Nothing matches')).toBeVisible();
  },
});
