import type { Page } from '@playwright/test';

import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { defineScreens } from '../support/defineScreens';
import { pressButton, waitForText } from '../support/steps';
import { expect } from '../support/test';

const SAMPLES = { isPro: true, hasSampleRecords: true };
const LONG_SAMPLES = { ...SAMPLES, hasLongContentRecords: true };
const EVIDENCE_PATH = `/reports/evidence?requestId=${SAMPLE_IDS.adalimumabRequest}`;
const LONG_EVIDENCE_PATH = `/reports/evidence?requestId=${LONG_SAMPLE_IDS.request}`;

const pressPreview = (page: Page) => pressButton(page, 'Preview report');

async function openPreview(page: Page) {
  await pressPreview(page);
  await expect(page.getByRole('img', { name: 'Page 1', exact: true })).toBeVisible({
    timeout: 60_000,
  });
}

defineScreens('reports', {
  async list({ app, page }) {
    await app.open('/reports', { isPro: true });
    await waitForText(page, 'Annual summary');
  },
  async options({ app, page }) {
    await app.open('/reports/authorization_history', SAMPLES);
    await waitForText(page, 'requests in this selection');
  },
  async 'options-empty'({ app, page }) {
    await app.open('/reports/annual_summary', { isPro: true });
    await waitForText(page, 'Nothing to report');
  },
  async 'options-invalid-range'({ app, page }) {
    await app.open(
      `/reports/denial_pattern?treatmentId=${LONG_SAMPLE_IDS.treatment}`,
      LONG_SAMPLES,
    );
    await page.getByRole('radio', { name: 'Date range' }).click();
    await page.getByRole('textbox', { name: 'From' }).fill('6/1/26');
    await page.getByRole('textbox', { name: 'Through' }).fill('5/1/26');
    await pressPreview(page);
    await waitForText(page, 'Choose a date on or after');
  },
  async 'options-error'({ app, page }) {
    await app.open('/reports', SAMPLES);
    await waitForText(page, 'Annual summary');
    await app.setDatabaseFault('read');
    await app.navigate('/reports/step_therapy');
    await waitForText(page, 'Retry');
  },
  async 'evidence-requests'({ app, page }) {
    await app.open('/reports/evidence', LONG_SAMPLES);
    await waitForText(page, 'With a denial');
  },
  async 'evidence-requests-empty'({ app, page }) {
    await app.open('/reports/evidence', { isPro: true });
    await waitForText(page, 'No requests yet');
  },
  async evidence({ app, page }) {
    await app.open(EVIDENCE_PATH, SAMPLES);
    await waitForText(page, 'Exhibits');
  },
  async 'evidence-empty'({ app, page }) {
    await app.open(`/reports/evidence?requestId=${SAMPLE_IDS.approvedRequest}`, SAMPLES);
    await waitForText(page, 'Exhibits');
  },
  async 'evidence-long'({ app, page }) {
    await app.open(LONG_EVIDENCE_PATH, LONG_SAMPLES);
    await waitForText(page, 'The file is missing');
  },
  async 'evidence-too-large'({ app, page }) {
    await app.open('/reports', SAMPLES);
    await waitForText(page, 'Annual summary');
    await app.executeSql('UPDATE attachments SET bytes = 48000000');
    await app.navigate(EVIDENCE_PATH);
    await waitForText(page, 'one packet holds 40 MB');
  },
  async preview({ app, page }) {
    await app.open('/reports/denial_pattern', SAMPLES);
    await openPreview(page);
  },
  async 'preview-omitted-file'({ app, page }) {
    await app.open(LONG_EVIDENCE_PATH, LONG_SAMPLES);
    await openPreview(page);
  },
  async 'preview-confirm-share'({ app, page }) {
    await app.open(`/reports/evidence?requestId=${SAMPLE_IDS.kneeMriRequest}`, SAMPLES);
    await openPreview(page);
    await page.getByRole('button', { name: 'Share PDF' }).click();
    await waitForText(page, 'Share anyway');
  },
  async 'preview-printing'({ app, page }) {
    await app.open('/reports/denial_pattern', { ...SAMPLES, modes: { pdfPrinter: 'stall' } });
    await pressPreview(page);
    await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  },
  async 'preview-error'({ app, page }) {
    await app.open('/reports/denial_pattern', { ...SAMPLES, modes: { pdfPrinter: 'fail' } });
    await pressPreview(page);
    await waitForText(page, 'The report could not be made');
  },
});
