import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

const SAMPLES = { hasSampleRecords: true, isPro: true };
const LONG_SAMPLES = { hasLongContentRecords: true, isPro: true };
const CALL_PATH = `/request/${SAMPLE_IDS.adalimumabRequest}/call`;
const EDIT_PATH = `/communication/${SAMPLE_IDS.followUpCall}/edit`;

defineScreens('communications', {
  'call-filled': async ({ app, page }) => {
    await app.open(CALL_PATH, SAMPLES);
    await page.getByRole('radio', { name: '1 week' }).click();
    await page.getByRole('textbox', { name: 'Note for this call' }).fill('Fax received, 14 pages.');
  },
  'call-empty': async ({ app, page }) => {
    await app.open('/treatments', SAMPLES);
    await expect(page.getByText('Lumbar MRI')).toBeVisible();
    await app.executeSql(
      'UPDATE requests SET insurer = NULL, insurer_phone = NULL, member_id = NULL',
    );
    await app.navigate(`/request/${SAMPLE_IDS.submittedRequest}/call`);
    await expect(page.getByText('Call the insurer')).toBeVisible();
  },
  'call-error-at-cap': async ({ app, page }) => {
    await app.open(CALL_PATH, { hasSampleRecords: true });
    await page.getByRole('button', { name: 'Save call' }).click();
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'call-long': async ({ app, page }) => {
    await app.open(`/request/${LONG_SAMPLE_IDS.request}/call`, LONG_SAMPLES);
    await expect(page.getByText('They may ask for')).toBeVisible();
  },
  'form-no-treatment': async ({ app, page }) => {
    await app.open('/communication/new');
    await expect(page.getByRole('button', { name: 'Add treatment' })).toBeVisible();
  },
  'form-error': async ({ app, page }) => {
    await app.open('/communication/new', SAMPLES);
    await page.getByRole('button', { name: 'Save communication' }).click();
    await expect(page.getByText('Choose one.')).toBeVisible();
  },
  'form-filled': async ({ app, page }) => {
    await app.open(EDIT_PATH, SAMPLES);
    await expect(page.getByRole('button', { name: /^Request,/ })).toBeVisible();
  },
  'form-treatment-picker': async ({ app, page }) => {
    await app.open(EDIT_PATH, SAMPLES);
    await page.getByRole('button', { name: /^Treatment,/ }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  'form-calendar': async ({ app, page }) => {
    await app.open(EDIT_PATH, SAMPLES);
    await page.getByRole('button', { name: 'Open calendar for Date' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  'form-clock': async ({ app, page }) => {
    await app.open(EDIT_PATH, SAMPLES);
    await page.getByRole('button', { name: 'Open clock for Time' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  'detail-follow-up': async ({ app, page }) => {
    await app.open(`/communication/${SAMPLE_IDS.followUpCall}`, SAMPLES);
    await expect(page.getByText('Follow-up · 10 days left')).toBeVisible();
  },
  'detail-follow-up-done': async ({ app, page }) => {
    await app.open(`/communication/${SAMPLE_IDS.followUpCall}`, SAMPLES);
    await page.getByRole('button', { name: 'Mark follow-up done' }).click();
    await expect(page.getByText('Follow-up done', { exact: true })).toBeVisible();
  },
  'detail-long': async ({ app, page }) => {
    await app.open(`/communication/${LONG_SAMPLE_IDS.communication}`, LONG_SAMPLES);
    await expect(page.getByText('Summary', { exact: true })).toBeVisible();
  },
});
