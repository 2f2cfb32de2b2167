import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { defineScreens } from '../support/defineScreens';
import { PRO_LONG_SAMPLES, PRO_SAMPLES } from '../support/samples';
import { chooseOption, pressButton, waitForText } from '../support/steps';

const DENIED_REQUEST_PATH = `/request/${SAMPLE_IDS.adalimumabRequest}`;
const SUBMITTED_REQUEST_PATH = `/request/${SAMPLE_IDS.submittedRequest}`;

defineScreens('requests', {
  denied: async ({ app, page }) => {
    await app.open(DENIED_REQUEST_PATH, PRO_SAMPLES);
    await waitForText(page, /5 days left/);
  },
  'denied-end': async ({ app, page }) => {
    await app.open(DENIED_REQUEST_PATH, PRO_SAMPLES);
    await waitForText(page, 'Member ID');
    await page
      .getByText('Renewal of', { exact: true })
      .last()
      .evaluate((title) => title.scrollIntoView());
  },
  submitted: async ({ app, page }) => {
    await app.open(SUBMITTED_REQUEST_PATH, PRO_SAMPLES);
    await waitForText(page, /Overdue 2 days/);
  },
  approved: async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.approvedRequest}`, PRO_SAMPLES);
    await waitForText(page, /174 days left/);
  },
  expired: async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.kneeMriRequest}`, PRO_SAMPLES);
    await waitForText(page, 'Expired');
  },
  long: async ({ app, page }) => {
    await app.open(`/request/${LONG_SAMPLE_IDS.request}`, PRO_LONG_SAMPLES);
    await waitForText(page, 'Call');
  },
  menu: async ({ app, page }) => {
    await app.open(DENIED_REQUEST_PATH, PRO_SAMPLES);
    await pressButton(page, 'More actions');
    await waitForText(page, 'Set reminder');
  },
  'not-found': async ({ app, page }) => {
    await app.open('/request/unknown');
    await waitForText(page, 'This record is not here');
  },
  'form-new': async ({ app, page }) => {
    await app.open(`/request/new?treatmentId=${SAMPLE_IDS.adalimumab}`, PRO_SAMPLES);
    await waitForText(page, 'Status');
  },
  'form-edit': async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.approvedRequest}/edit`, PRO_SAMPLES);
    await waitForText(page, 'Status');
  },
  'form-error': async ({ app, page }) => {
    await app.open('/request/new', PRO_SAMPLES);
    await pressButton(page, 'Save request');
    await waitForText(page, 'Choose one.');
  },
  'form-no-treatment': async ({ app, page }) => {
    await app.open('/request/new');
    await waitForText(page, 'Start with the treatment');
  },
  status: async ({ app, page }) => {
    await app.open(`${DENIED_REQUEST_PATH}/status`, PRO_SAMPLES);
    await waitForText(page, 'Status history');
  },
  'status-approved': async ({ app, page }) => {
    await app.open(`${SUBMITTED_REQUEST_PATH}/status`, PRO_SAMPLES);
    await chooseOption(page, 'Approved');
    await waitForText(page, 'Approved from');
  },
});
