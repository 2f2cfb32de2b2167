import type { Page } from '@playwright/test';

import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import type { AppDriver } from '../support/AppDriver';
import { defineScreens } from '../support/defineScreens';
import { PRO_LONG_SAMPLES, PRO_SAMPLES } from '../support/samples';
import { fillField, pressButton, waitForText } from '../support/steps';

const DENIED_REQUEST_PATH = `/request/${SAMPLE_IDS.adalimumabRequest}`;
const DENIAL_FORM_PATH = `/denial/new?requestId=${SAMPLE_IDS.submittedRequest}`;

async function deleteSampleDenial(app: AppDriver, page: Page) {
  await app.open(DENIED_REQUEST_PATH, PRO_SAMPLES);
  await pressButton(page, 'More denial actions');
  await pressButton(page, 'Delete denial');
}

defineScreens('denials', {
  'form-empty': async ({ app, page }) => {
    await app.open(DENIAL_FORM_PATH, PRO_SAMPLES);
    await waitForText(page, 'Reason');
  },
  'form-error': async ({ app, page }) => {
    await app.open(`/denial/${SAMPLE_IDS.adalimumabDenial}/edit`, PRO_SAMPLES);
    await fillField(page, 'Appeal deadline', '1/16/26');
    await pressButton(page, 'Save denial');
    await waitForText(page, /Choose a date on or after/);
  },
  'form-long': async ({ app, page }) => {
    await app.open(`/denial/${LONG_SAMPLE_IDS.denial}/edit`, PRO_LONG_SAMPLES);
    await waitForText(page, 'Reason');
  },
  calendar: async ({ app, page }) => {
    await app.open(DENIAL_FORM_PATH, PRO_SAMPLES);
    await pressButton(page, 'Open calendar for Decision date');
    await waitForText(page, 'January 2027');
  },
  'count-days': async ({ app, page }) => {
    await app.open(DENIAL_FORM_PATH, PRO_SAMPLES);
    await fillField(page, 'Decision date', '1/8/27');
    await pressButton(page, 'Count days for Appeal deadline');
    await fillField(page, 'Number of days', '180');
    await waitForText(page, /180 calendar days/);
  },
  'undo-status-prompt': async ({ app, page }) => {
    await deleteSampleDenial(app, page);
    await waitForText(page, 'Undo the status change too?');
  },
  'status-outdated': async ({ app, page }) => {
    await deleteSampleDenial(app, page);
    await pressButton(page, 'Undo the change');
    await pressButton(page, 'Undo');
    await waitForText(page, 'Set the status to Denied');
  },
  actions: async ({ app, page }) => {
    await app.open(DENIED_REQUEST_PATH, PRO_SAMPLES);
    await pressButton(page, 'More denial actions');
    await waitForText(page, "I'm not appealing");
  },
});
