import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { defineScreens } from '../support/defineScreens';
import { PRO_LONG_SAMPLES, PRO_SAMPLES } from '../support/samples';
import { pressButton } from '../support/steps';
import { expect } from '../support/test';

const CALL_PATH = `/request/${SAMPLE_IDS.adalimumabRequest}/call`;
const EDIT_PATH = `/communication/${SAMPLE_IDS.followUpCall}/edit`;

defineScreens('communications', {
  'call-filled': async ({ app, page }) => {
    await app.open(CALL_PATH, PRO_SAMPLES);
    await page.getByRole('radio', { name: '1 week' }).click();
    await page.getByRole('textbox', { name: 'Note for this call' }).fill('Fax received, 14 pages.');
  },
  'call-empty': async ({ app, page }) => {
    await app.open('/treatments', PRO_SAMPLES);
    await expect(page.getByText('Lumbar MRI')).toBeVisible();
    await app.executeSql(
      'UPDATE requests SET insurer = NULL, insurer_phone = NULL, member_id = NULL',
    );
    await app.navigate(`/request/${SAMPLE_IDS.submittedRequest}/call`);
    await expect(page.getByText('Call the insurer')).toBeVisible();
  },
  'call-error-at-cap': async ({ app, page }) => {
    await app.open(CALL_PATH, { hasSampleRecords: true });
    await pressButton(page, 'Save call');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'call-long': async ({ app, page }) => {
    await app.open(`/request/${LONG_SAMPLE_IDS.request}/call`, PRO_LONG_SAMPLES);
    await expect(page.getByText('They may ask for')).toBeVisible();
  },
  'form-no-treatment': async ({ app, page }) => {
    await app.open('/communication/new');
    await expect(page.getByRole('button', { name: 'Add treatment' })).toBeVisible();
  },
  'form-error': async ({ app, page }) => {
    await app.open('/communication/new', PRO_SAMPLES);
    await pressButton(page, 'Save communication');
    await expect(page.getByText('Choose one.')).toBeVisible();
  },
  'form-filled': async ({ app, page }) => {
    await app.open(EDIT_PATH, PRO_SAMPLES);
    await expect(page.getByRole('button', { name: /^Request,/ })).toBeVisible();
  },
  'form-treatment-picker': async ({ app, page }) => {
    await app.open(EDIT_PATH, PRO_SAMPLES);
    await pressButton(page, /^Treatment,/);
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  'form-calendar': async ({ app, page }) => {
    await app.open(EDIT_PATH, PRO_SAMPLES);
    await pressButton(page, 'Open calendar for Date');
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  'form-clock': async ({ app, page }) => {
    await app.open(EDIT_PATH, PRO_SAMPLES);
    await pressButton(page, 'Open clock for Time');
    await expect(page.getByRole('dialog')).toBeVisible();
  },
  'detail-follow-up': async ({ app, page }) => {
    await app.open(`/communication/${SAMPLE_IDS.followUpCall}`, PRO_SAMPLES);
    await expect(page.getByText('Follow-up · 10 days left')).toBeVisible();
  },
  'detail-follow-up-done': async ({ app, page }) => {
    await app.open(`/communication/${SAMPLE_IDS.followUpCall}`, PRO_SAMPLES);
    await pressButton(page, 'Mark follow-up done');
    await expect(page.getByText('Follow-up done', { exact: true })).toBeVisible();
  },
  'detail-long': async ({ app, page }) => {
    await app.open(`/communication/${LONG_SAMPLE_IDS.communication}`, PRO_LONG_SAMPLES);
    await expect(page.getByText('Summary', { exact: true })).toBeVisible();
  },
});
