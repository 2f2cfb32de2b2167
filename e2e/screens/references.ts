import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { defineScreens } from '../support/defineScreens';
import { PRO_SAMPLES } from '../support/samples';
import { pressButton } from '../support/steps';
import { expect } from '../support/test';

defineScreens('references', {
  copied: async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.adalimumabRequest}`, PRO_SAMPLES);
    await pressButton(page, /^Copy Authorization number/);
    await expect(page.getByText('Authorization number copied')).toBeVisible();
  },
  'section-scrolled': async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.adalimumabRequest}`, PRO_SAMPLES);
    await page.getByText('Reference numbers').evaluate((title) => title.scrollIntoView());
  },
  'form-error': async ({ app, page }) => {
    await app.open(`/reference/new?ownerType=case&ownerId=${SAMPLE_IDS.complaint}`, PRO_SAMPLES);
    await pressButton(page, 'Save number');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'form-filled': async ({ app, page }) => {
    await app.open(`/reference/${SAMPLE_IDS.adalimumabReference}/edit`, PRO_SAMPLES);
    await expect(page.getByRole('button', { name: 'Delete reference number' })).toBeVisible();
  },
  'form-long': async ({ app, page }) => {
    await app.open(`/reference/${LONG_SAMPLE_IDS.reference}/edit`, { hasLongContentRecords: true });
    await expect(page.getByRole('button', { name: 'Delete reference number' })).toBeVisible();
  },
});
