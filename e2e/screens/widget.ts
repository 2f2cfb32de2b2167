import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

defineScreens('widget', {
  empty: async ({ app, page }) => {
    await app.open('/settings/widget');
    await expect(page.getByText('No open deadlines')).toBeVisible();
  },
  filled: async ({ app, page }) => {
    await app.open('/settings/widget', { hasSampleRecords: true });
    await expect(page.getByText('Your next three deadlines')).toBeVisible();
  },
  'long-content': async ({ app, page }) => {
    await app.open('/settings/widget', { hasLongContentRecords: true });
    await page.getByRole('switch', { name: 'Show treatment names' }).click();
    await expect(page.getByText(' · ').filter({ visible: true }).first()).toBeVisible();
  },
  'lock-on': async ({ app, page }) => {
    await app.open('/settings/widget', { hasSampleRecords: true, modes: { lockFlagStore: 'on' } });
    await expect(page.getByText('shows only counts')).toBeVisible();
  },
  error: async ({ app, page }) => {
    await app.open('/settings');
    await app.setDatabaseFault('read');
    await app.navigate('/settings/widget');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
});
