import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { defineScreens } from '../support/defineScreens';
import { PRO_SAMPLES } from '../support/samples';
import { chooseOption, pressButton } from '../support/steps';
import { expect } from '../support/test';

const NEW_CASE_PATH = `/case/new?requestId=${SAMPLE_IDS.adalimumabRequest}`;

defineScreens('cases', {
  section: async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.kneeMriRequest}`, PRO_SAMPLES);
    await page.getByText('Appeals and other cases').evaluate((title) => title.scrollIntoView());
  },
  'add-menu': async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.submittedRequest}`, PRO_SAMPLES);
    await pressButton(page, 'Add appeal or other case');
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  'form-empty': async ({ app, page }) => {
    await app.open(NEW_CASE_PATH, PRO_SAMPLES);
    await expect(page.getByText('Denial being appealed')).toBeVisible();
  },
  'form-error': async ({ app, page }) => {
    await app.open(`${NEW_CASE_PATH}&type=step_therapy`, PRO_SAMPLES);
    await page.getByRole('textbox', { name: 'Required drug' }).fill('Methotrexate');
    await page.getByRole('textbox', { name: 'Trial start' }).fill('6/1/26');
    await page.getByRole('textbox', { name: 'Trial end' }).fill('5/1/26');
    await pressButton(page, 'Save case');
    await expect(page.getByText('Choose a date on or after Jun 1, 2026.')).toBeVisible();
  },
  'form-filing': async ({ app, page }) => {
    await app.open(NEW_CASE_PATH, PRO_SAMPLES);
    await page.getByRole('textbox', { name: 'File by' }).fill('1/16/27');
    await pressButton(page, 'Save case');
    await pressButton(page, /^First-level appeal/);
    await pressButton(page, 'Mark as filed');
    await expect(page.getByText(/no longer applies/)).toBeVisible();
  },
  'form-decided-without-filing': async ({ app, page }) => {
    await app.open(NEW_CASE_PATH, PRO_SAMPLES);
    await chooseOption(page, 'Lost');
    await page
      .getByText(/has no filed date/)
      .evaluate((note) => note.scrollIntoView({ block: 'center' }));
  },
  'form-outcome': async ({ app, page }) => {
    await app.open(`/case/${SAMPLE_IDS.complaint}/outcome`, PRO_SAMPLES);
    await page.getByRole('radio', { name: 'Won' }).click();
    await expect(page.getByText('Outcome date')).toBeVisible();
  },
  'approval-prompt': async ({ app, page }) => {
    await app.open(`/case/${SAMPLE_IDS.complaint}`, PRO_SAMPLES);
    await pressButton(page, 'Record outcome');
    await page.getByRole('radio', { name: 'Won' }).click();
    await pressButton(page, 'Save case');
    await expect(page.getByRole('alertdialog')).toBeVisible();
  },
  'detail-open': async ({ app, page }) => {
    await app.open(`/case/${SAMPLE_IDS.complaint}`, PRO_SAMPLES);
    await expect(page.getByText('Answer due · 18 days left')).toBeVisible();
  },
  'detail-lost': async ({ app, page }) => {
    await app.open(`/case/${SAMPLE_IDS.lostAppeal}`, PRO_SAMPLES);
    await expect(page.getByText('Outcome date')).toBeVisible();
  },
  'detail-step-therapy': async ({ app, page }) => {
    await app.open(`/case/${SAMPLE_IDS.stepTherapy}`, PRO_SAMPLES);
    await expect(page.getByText('Drug trial')).toBeVisible();
  },
  'detail-long': async ({ app, page }) => {
    await app.open(`/case/${LONG_SAMPLE_IDS.appeal}`, { hasLongContentRecords: true });
    await expect(page.getByText('Details', { exact: true })).toBeVisible();
  },
  'detail-error': async ({ app, page }) => {
    await app.open('/treatments', PRO_SAMPLES);
    await app.setDatabaseFault('read');
    await app.navigate(`/case/${SAMPLE_IDS.complaint}`);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
});
