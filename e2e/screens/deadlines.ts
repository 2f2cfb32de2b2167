import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

defineScreens('deadlines', {
  empty: async ({ app, page }) => {
    await app.open('/deadlines');
    await expect(page.getByText('Nothing is due')).toBeVisible();
  },
  filled: async ({ app, page }) => {
    await app.open('/deadlines', { hasSampleRecords: true });
    await expect(page.getByText('This week')).toBeVisible();
  },
  'long-content': async ({ app, page }) => {
    await app.open('/deadlines', { hasLongContentRecords: true });
    await expect(page.getByText('Overdue 112 days')).toBeVisible();
  },
  error: async ({ app, page }) => {
    await app.open('/disclaimer');
    await app.setDatabaseFault('read');
    await app.navigate('/deadlines');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
  banners: async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.wheelchairRequest}`, { hasSampleRecords: true });
    await expect(page.getByText('Answer due · 18 days left')).toBeVisible();
  },
  'banners-overdue': async ({ app, page }) => {
    await app.open(`/request/${LONG_SAMPLE_IDS.request}`, { hasLongContentRecords: true });
    await expect(page.getByText('Appeal deadline · Overdue 112 days')).toBeVisible();
  },
});
