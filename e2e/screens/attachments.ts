import type { Page } from '@playwright/test';

import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { createPdfBytes } from '../../test/createPdfBytes';
import { createMarkedImage } from '../../test/markedImage';
import type { AppDriver } from '../support/AppDriver';
import { EMPTY_REQUEST_PATH, importFile } from '../support/attachmentSteps';
import { defineScreens } from '../support/defineScreens';
import { pressButton } from '../support/steps';
import { expect } from '../support/test';

const LETTER_PATH = `/attachment/${SAMPLE_IDS.denialLetter}`;
const LONG_NAME =
  'Letter of medical necessity from the rheumatology clinic with laboratory results, second revision';

async function openAttachSheet(app: AppDriver, page: Page) {
  await app.open(EMPTY_REQUEST_PATH, { hasSampleRecords: true });
  await pressButton(page, 'Add attachment');
}

const createJpeg = async () => (await createMarkedImage(600, 800)).jpeg().toBuffer();

defineScreens('attachments', {
  sheet: async ({ app, page }) => {
    await openAttachSheet(app, page);
    await expect(page.getByText('Choose a photo')).toBeInViewport();
  },
  'sheet-refused-file': async ({ app, page }) => {
    await openAttachSheet(app, page);
    await importFile(page, 'Letter.pdf', 'Dear member,');
    await expect(page.getByText('The file was not attached')).toBeInViewport();
  },
  'sheet-camera-denied': async ({ app, page }) => {
    await openAttachSheet(app, page);
    await app.setMode('camera', 'denied');
    await pressButton(page, /^Scan/);
    await expect(page.getByText('Open device settings')).toBeInViewport();
  },
  'rows-long': async ({ app, page }) => {
    await openAttachSheet(app, page);
    await importFile(page, 'Member card.jpg', await createJpeg());
    await expect(page.getByText('Member card')).toBeVisible();
    await pressButton(page, 'Add attachment');
    await importFile(page, `${LONG_NAME}.pdf`, await createPdfBytes({ pageCount: 12 }));
    await page.getByText('PDF · 12 pages').waitFor();
    await page.getByText('Member card').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  },
  'viewer-pdf': async ({ app, page }) => {
    await app.open(LETTER_PATH, { hasSampleRecords: true });
    await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  },
  'viewer-image-long-name': async ({ app, page }) => {
    await openAttachSheet(app, page);
    await importFile(page, `${LONG_NAME}.jpg`, await createJpeg());
    await pressButton(page, /^Letter of medical necessity/);
    await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  },
  'viewer-protected': async ({ app, page }) => {
    await openAttachSheet(app, page);
    await importFile(page, 'Portal download.pdf', await createPdfBytes({ userPassword: 'secret' }));
    await pressButton(page, /^Portal download/);
    await expect(page.getByText('This file cannot be shown here')).toBeVisible();
  },
  'viewer-missing': async ({ app, page }) => {
    await app.open(`/attachment/${SAMPLE_IDS.missingAttachment}`, { hasSampleRecords: true });
    await expect(page.getByText('This file is missing')).toBeVisible();
  },
  'viewer-error': async ({ app, page }) => {
    await app.open('/terms', { hasSampleRecords: true });
    await app.setDatabaseFault('read');
    await app.navigate(LETTER_PATH);
    await expect(page.getByRole('heading', { name: 'Attachment' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
  'rename-error': async ({ app, page }) => {
    await app.open(LETTER_PATH, { hasSampleRecords: true });
    await pressButton(page, 'More actions');
    await pressButton(page, 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('');
    await pressButton(page, 'Save name');
    await expect(page.getByText('Enter a name.')).toBeVisible();
  },
  'denial-form-letter': async ({ app, page }) => {
    await app.open(`/denial/${SAMPLE_IDS.adalimumabDenial}/edit`, { hasSampleRecords: true });
    await expect(page.getByRole('button', { name: 'Open Denial letter' })).toBeVisible();
  },
});
