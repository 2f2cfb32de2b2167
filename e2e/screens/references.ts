import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

const SAMPLES = { hasSampleRecords: true, isPro: true };

defineScreens('references', {
  copied: async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.adalimumabRequest}`, SAMPLES);
    await page.getByRole('button', { name: /^Copy Authorization number/ }).click();
    await expect(page.getByText('Authorization number copied')).toBeVisible();
  },
  'section-scrolled': async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.adalimumabRequest}`, SAMPLES);
    await page.getByText('Reference numbers').evaluate((title) => title.scrollIntoView());
  },
  'form-error': async ({ app, page }) => {
    await app.open(`/reference/new?ownerType=case&ownerId=${SAMPLE_IDS.complaint}`, SAMPLES);
    await page.getByRole('button', { name: 'Save number' }).click();
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'form-filled': async ({ app, page }) => {
    await app.open(`/reference/${SAMPLE_IDS.adalimumabReference}/edit`, SAMPLES);
    await expect(page.getByRole('button', { name: 'Delete reference number' })).toBeVisible();
  },
  'form-long': async ({ app, page }) => {
    await app.open(`/reference/${LONG_SAMPLE_IDS.reference}/edit`, { hasLongContentRecords: true });
    await expect(page.getByRole('button', { name: 'Delete reference number' })).toBeVisible();
  },
});
