import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import type { AppDriver } from '../support/AppDriver';
import { defineScreens } from '../support/defineScreens';
import { PRO_LONG_SAMPLES, PRO_SAMPLES } from '../support/samples';
import { pressButton } from '../support/steps';
import { swipeLeft } from '../support/swipeLeft';
import { expect } from '../support/test';
import type { Page } from '@playwright/test';

async function deleteFromMenu(app: AppDriver, page: Page, recordType: string, id: string) {
  await app.navigate(`/${recordType}/${id}`);
  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: `Delete ${recordType}` }).click();
  await expect(page.getByText(`${recordType} deleted`)).toBeVisible();
}

/** Loading the page again removes the Undo snackbar. */
async function openRecentlyDeleted(page: Page) {
  await page.goto('/recently-deleted');
  await expect(page.getByText('30 days left').first()).toBeVisible();
}

async function openFilledList(app: AppDriver, page: Page) {
  await app.open('/settings', PRO_SAMPLES);
  await deleteFromMenu(app, page, 'communication', SAMPLE_IDS.adalimumabCall);
  await app.setNow('2027-02-06T15:00:00.000Z');
  await deleteFromMenu(app, page, 'request', SAMPLE_IDS.kneeMriRequest);
  await deleteFromMenu(app, page, 'treatment', SAMPLE_IDS.adalimumab);
  await openRecentlyDeleted(page);
}

defineScreens('recently-deleted', {
  empty: async ({ app, page }) => {
    await app.open('/recently-deleted');
    await expect(page.getByText('Nothing here')).toBeVisible();
  },
  filled: ({ app, page }) => openFilledList(app, page),
  'restore-parents': async ({ app, page }) => {
    await openFilledList(app, page);
    await page.getByRole('button', { name: 'Restore Call with' }).click();
    await expect(page.getByText('Restore what it belongs to?')).toBeVisible();
  },
  'delete-now': async ({ app, page }) => {
    await openFilledList(app, page);
    await page.getByRole('button', { name: 'Delete now: Adalimumab' }).click();
    await expect(page.getByText('Erase this treatment?')).toBeVisible();
  },
  'long-content': async ({ app, page }) => {
    await app.open('/settings', PRO_LONG_SAMPLES);
    await deleteFromMenu(app, page, 'communication', LONG_SAMPLE_IDS.communication);
    await deleteFromMenu(app, page, 'treatment', LONG_SAMPLE_IDS.treatment);
    await openRecentlyDeleted(page);
  },
  error: async ({ app, page }) => {
    await app.open('/disclaimer');
    await expect(page.getByText('Go by your notice')).toBeVisible();
    await app.setDatabaseFault('read');
    await app.navigate('/recently-deleted');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
  'swipe-to-delete': async ({ app, page }) => {
    await app.open('/treatments', { hasSampleRecords: true });
    await swipeLeft(page.getByRole('button', { name: 'Lumbar MRI' }));
    await expect(page.getByRole('button', { name: 'Delete', exact: true })).toBeInViewport({
      ratio: 1,
    });
  },
});
