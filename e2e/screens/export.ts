import type { Page } from '@playwright/test';

import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import {
  ARCHIVE_IDS,
  createArchiveWithReminder,
  createMinimalArchive,
} from '../../test/createMinimalArchive';
import type { AppDriver } from '../support/AppDriver';
import { defineScreens } from '../support/defineScreens';
import { pressButton } from '../support/steps';
import { expect } from '../support/test';
import { chooseImportFile, downloadSharedFile } from '../support/transferFiles';

const LATER = '2027-01-10T00:00:00Z';

/** Opens a preview that has a row for most outcomes. */
async function previewMerge(app: AppDriver, page: Page): Promise<void> {
  await app.open('/import', { archive: createMinimalArchive() });
  await chooseImportFile(
    page,
    createMinimalArchive({
      request: { updatedAt: LATER },
      denial: { id: ARCHIVE_IDS.other },
      communication: { deletedAt: LATER },
    }),
  );
  await expect(page.getByText('To update')).toBeVisible();
}

defineScreens('export', {
  free: async ({ app, page }) => {
    await app.open('/export');
    await expect(page.getByText('JSON archive', { exact: true })).toBeVisible();
  },
  'pro-long-treatment': async ({ app, page }) => {
    const options = { hasLongContentRecords: true, isPro: true };
    await app.open(`/export?treatmentId=${LONG_SAMPLE_IDS.treatment}`, options);
    await expect(page.getByText('Reports', { exact: true })).toBeVisible();
  },
  error: async ({ app, page }) => {
    await app.open('/export', { modes: { shareSheet: 'fail' } });
    await page.getByRole('button', { name: /^JSON archive/ }).click();
    await expect(page.getByText('The file was not shared')).toBeInViewport();
  },
  'markdown-empty': async ({ app, page }) => {
    await app.open('/export/markdown');
    await expect(page.getByText('Nothing to export yet')).toBeVisible();
  },
  'markdown-filled': async ({ app, page }) => {
    await app.open(`/export/markdown?treatmentId=${SAMPLE_IDS.kneeMri}`, {
      hasSampleRecords: true,
    });
    await expect(page.getByRole('heading', { name: 'Knee MRI' })).toBeVisible();
  },
  'markdown-long': async ({ app, page }) => {
    await app.open('/export/markdown', { hasLongContentRecords: true });
    await expect(page.getByText('Exported from Onrecord')).toBeVisible();
  },
  'markdown-error': async ({ app, page }) => {
    await app.open('/export');
    await app.setDatabaseFault('read');
    await app.navigate('/export/markdown');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
  'backup-none': async ({ app, page }) => {
    await app.open('/backup');
    await expect(page.getByText('No backup created yet')).toBeVisible();
  },
  'backup-created': async ({ app, page }) => {
    await app.open('/backup', { hasSampleRecords: true });
    await downloadSharedFile(page, 'Create full backup');
    await expect(page.getByText('Last backup created')).toBeVisible();
  },
  'backup-error': async ({ app, page }) => {
    await app.open('/backup', { modes: { fileStore: 'full' } });
    await pressButton(page, 'Create full backup');
    await expect(page.getByText('The backup was not created')).toBeVisible();
  },
  'import-start': async ({ app, page }) => {
    await app.open('/import');
    await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  },
  'import-rejected': async ({ app, page }) => {
    await app.open('/import');
    await chooseImportFile(page, createMinimalArchive({ request: { status: 'refused' } }));
    await expect(page.getByText('Nothing was imported')).toBeVisible();
  },
  'import-preview': ({ app, page }) => previewMerge(app, page),
  'import-no-changes': async ({ app, page }) => {
    await app.open('/import', { archive: createMinimalArchive() });
    await chooseImportFile(page, createMinimalArchive());
    await expect(page.getByText('already here')).toBeVisible();
  },
  'import-progress': async ({ app, page }) => {
    await previewMerge(app, page);
    // The database runs in a worker. Without its replies the import stays in progress.
    await page.evaluate(() => {
      Worker.prototype.postMessage = () => undefined;
    });
    await pressButton(page, 'Import');
    await expect(page.getByRole('progressbar')).toBeVisible();
  },
  'import-summary-reminders-off': async ({ app, page }) => {
    await app.open('/import');
    await chooseImportFile(page, createArchiveWithReminder());
    await pressButton(page, 'Import');
    await expect(page.getByText('Reminders are off')).toBeVisible();
  },
  'import-summary': async ({ app, page }) => {
    await previewMerge(app, page);
    await pressButton(page, 'Import');
    await expect(page.getByText('Import finished')).toBeVisible();
  },
});
