import { defineScreens } from '../support/defineScreens';
import { pressButton } from '../support/steps';
import { expect } from '../support/test';

defineScreens('settings', {
  free: async ({ app, page }) => {
    await app.open('/settings');
    await expect(page.getByText('Free plan')).toBeVisible();
  },
  pro: async ({ app, page }) => {
    await app.open('/settings', { isPro: true });
    await expect(page.getByText('Lifetime')).toBeVisible();
  },
  appearance: async ({ app, page }) => {
    await app.open('/settings');
    await pressButton(page, /^Appearance/);
    await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
  },
  'delete-all-data': async ({ app, page }) => {
    await app.open('/settings');
    await page.getByRole('button', { name: 'Delete all data' }).click();
    await expect(page.getByText('Delete all data?')).toBeVisible();
  },
  privacy: async ({ app, page }) => {
    await app.open('/privacy');
    await expect(page.getByText('What is stored')).toBeVisible();
  },
  terms: async ({ app, page }) => {
    await app.open('/terms');
    await expect(page.getByText('Using Onrecord')).toBeVisible();
  },
  disclaimer: async ({ app, page }) => {
    await app.open('/disclaimer');
    await expect(page.getByText('Go by your notice')).toBeVisible();
  },
});
