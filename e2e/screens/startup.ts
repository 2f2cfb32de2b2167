import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

defineScreens('startup', {
  'open-failed': async ({ app, page }) => {
    await app.open('/', { modes: { databaseFile: 'open' } });
    await expect(page.getByText('Your records could not be opened')).toBeVisible();
  },
  damaged: async ({ app, page }) => {
    await app.open('/', { modes: { databaseFile: 'damaged' } });
    await expect(page.getByText('The records file is damaged')).toBeVisible();
  },
  'newer-version': async ({ app, page }) => {
    await app.open('/');
    await expect(page.getByText('Add your first treatment')).toBeVisible();
    await app.executeSql('PRAGMA user_version = 99');
    await page.reload();
    await expect(page.getByText('Update Onrecord to continue')).toBeVisible();
  },
});
