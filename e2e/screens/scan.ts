import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { dragCropHandle, SCAN_PATH, scanPages } from '../support/attachmentSteps';
import { defineScreens } from '../support/defineScreens';
import { pressButton } from '../support/steps';
import { expect } from '../support/test';

async function openReview(app: AppDriver, page: Page, pageCount: number) {
  await app.open(SCAN_PATH, { hasSampleRecords: true });
  await scanPages(page, pageCount);
  await pressButton(page, 'Review');
  await expect(page.getByText('Review pages')).toBeVisible();
}

defineScreens('scan', {
  'camera-empty': async ({ app, page }) => {
    await app.open(SCAN_PATH, { hasSampleRecords: true });
    await expect(page.getByRole('button', { name: 'Take picture' })).toBeEnabled();
  },
  'camera-with-pages': async ({ app, page }) => {
    await app.open(SCAN_PATH, { hasSampleRecords: true });
    await pressButton(page, 'Turn flash on');
    await scanPages(page, 2);
  },
  'camera-denied': async ({ app, page }) => {
    await app.open(SCAN_PATH, { hasSampleRecords: true, modes: { camera: 'denied' } });
    await expect(page.getByText('Camera access is off')).toBeVisible();
  },
  'camera-unavailable': async ({ app, page }) => {
    await app.open(SCAN_PATH, { hasSampleRecords: true, modes: { camera: 'unavailable' } });
    await expect(page.getByText('The camera could not start')).toBeVisible();
  },
  review: ({ app, page }) => openReview(app, page, 3),
  'review-long': ({ app, page }) => openReview(app, page, 9),
  'review-save-failed': async ({ app, page }) => {
    await openReview(app, page, 2);
    await app.setMode('fileStore', 'full');
    await pressButton(page, 'Save as PDF');
    await expect(page.getByText('The scan was not saved')).toBeVisible();
  },
  saving: async ({ app, page }) => {
    await openReview(app, page, 2);
    await app.setMode('pdfPrinter', 'stall');
    await pressButton(page, 'Save as PDF');
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
  crop: async ({ app, page }) => {
    await openReview(app, page, 1);
    await pressButton(page, 'Crop');
    await dragCropHandle(page, 'Top left corner', { x: 27, y: 41 });
    await dragCropHandle(page, 'Bottom right corner', { x: -27, y: -41 });
  },
});
