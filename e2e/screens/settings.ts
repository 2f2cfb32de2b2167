import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

defineScreens('settings', {
  async free({ app, page }) {
    await app.open('/settings');
    await expect(page.getByText('Free plan')).toBeVisible();
  },
  async pro({ app, page }) {
    await app.open('/settings', { isPro: true });
    await expect(page.getByText('Lifetime')).toBeVisible();
  },
  async appearance({ app, page }) {
    await app.open('/settings');
    await page.getByRole('button', { name: 'Appearance' }).click();
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
  },
  async 'delete-all-data'({ app, page }) {
    await app.open('/settings');
    await page.getByRole('button', { name: 'Delete all data' }).click();
    await expect(page.getByText('Delete all data?')).toBeVisible();
  },
  async privacy({ app, page }) {
    await app.open('/privacy');
    await expect(page.getByText('What is stored')).toBeVisible();
  },
  async terms({ app, page }) {
    await app.open('/terms');
    await expect(page.getByText('Using Onrecord')).toBeVisible();
  },
  async disclaimer({ app, page }) {
    await app.open('/disclaimer');
    await expect(page.getByText('Go by your notice')).toBeVisible();
  },
});
