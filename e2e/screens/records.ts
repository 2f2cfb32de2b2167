import type { Page } from '@playwright/test';

import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import type { AppDriver } from '../support/AppDriver';
import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

type Step = (page: Page) => Promise<unknown>;

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last();
const pressButton =
  (name: string): Step =>
  (page) =>
    getButton(page, name).click();
const chooseOption =
  (name: string): Step =>
  (page) =>
    page.getByRole('radio', { name, exact: true }).click();
const fillField =
  (name: string, text: string): Step =>
  (page) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
const waitForText =
  (text: string | RegExp): Step =>
  (page) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const scrollToText =
  (text: string): Step =>
  (page) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());

function createState(path: string, options: Parameters<AppDriver['open']>[1], ...steps: Step[]) {
  return async ({ app, page }: { app: AppDriver; page: Page }) => {
    await app.open(path, options);
    for (const step of steps) await step(page);
  };
}

const samples = { hasSampleRecords: true, isPro: true };
const longContent = { hasLongContentRecords: true, isPro: true };
const deniedRequestPath = `/request/${SAMPLE_IDS.adalimumabRequest}`;
const submittedRequestPath = `/request/${SAMPLE_IDS.submittedRequest}`;
const denialFormPath = `/denial/new?requestId=${SAMPLE_IDS.submittedRequest}`;

defineScreens('welcome', { start: createState('/', { isOnboarded: false }, waitForText('Start')) });

defineScreens('treatments', {
  'add-menu': createState('/', samples, pressButton('Add a record'), waitForText('PA request')),
  empty: createState('/treatments', {}, waitForText('No treatments yet')),
  list: createState('/treatments', samples, waitForText('Adalimumab')),
  'list-long': createState('/treatments', longContent, waitForText(/requests?$/)),
  'list-error': async ({ app, page }) => {
    await app.open('/');
    await app.setDatabaseFault('read');
    await app.navigate('/treatments');
    await waitForText('This could not be loaded')(page);
  },
  detail: createState(`/treatment/${SAMPLE_IDS.adalimumab}`, samples, waitForText('Requests')),
  'detail-empty': createState(
    '/treatment/new',
    {},
    fillField('Name', 'Adalimumab'),
    pressButton('Save treatment'),
    waitForText(/No request yet/),
  ),
  'detail-long': createState(
    `/treatment/${LONG_SAMPLE_IDS.treatment}`,
    longContent,
    waitForText('Requests'),
  ),
  form: createState(`/treatment/${SAMPLE_IDS.wheelchair}/edit`, samples, waitForText('Theo')),
  'form-error': createState(
    '/treatment/new',
    {},
    pressButton('Save treatment'),
    waitForText('Fill this in.'),
  ),
  'form-discard': createState(
    '/treatment/new',
    {},
    fillField('Name', 'Adalimumab'),
    pressButton('Close'),
    waitForText('Keep editing'),
  ),
  'form-save-failed': async ({ app, page }) => {
    await app.open('/treatment/new');
    await fillField('Name', 'Adalimumab')(page);
    await app.setDatabaseFault('write');
    await pressButton('Save treatment')(page);
    await waitForText(/could not be saved/)(page);
  },
});

defineScreens('requests', {
  denied: createState(deniedRequestPath, samples, waitForText(/5 days left/)),
  'denied-end': createState(
    deniedRequestPath,
    samples,
    waitForText('Member ID'),
    scrollToText('Renewal of'),
  ),
  submitted: createState(submittedRequestPath, samples, waitForText(/Overdue 2 days/)),
  approved: createState(
    `/request/${SAMPLE_IDS.approvedRequest}`,
    samples,
    waitForText(/174 days left/),
  ),
  expired: createState(`/request/${SAMPLE_IDS.kneeMriRequest}`, samples, waitForText('Expired')),
  long: createState(`/request/${LONG_SAMPLE_IDS.request}`, longContent, waitForText('Call')),
  menu: createState(
    deniedRequestPath,
    samples,
    pressButton('More actions'),
    waitForText('Set reminder'),
  ),
  'not-found': createState('/request/unknown', {}, waitForText('This record is not here')),
  'form-new': createState(
    `/request/new?treatmentId=${SAMPLE_IDS.adalimumab}`,
    samples,
    waitForText('Status'),
  ),
  'form-edit': createState(
    `/request/${SAMPLE_IDS.approvedRequest}/edit`,
    samples,
    waitForText('Status'),
  ),
  'form-error': createState(
    '/request/new',
    samples,
    pressButton('Save request'),
    waitForText('Choose one.'),
  ),
  'form-no-treatment': createState('/request/new', {}, waitForText('Start with the treatment')),
  status: createState(`${deniedRequestPath}/status`, samples, waitForText('Status history')),
  'status-approved': createState(
    `${submittedRequestPath}/status`,
    samples,
    chooseOption('Approved'),
    waitForText('Approved from'),
  ),
});

defineScreens('denials', {
  'form-empty': createState(denialFormPath, samples, waitForText('Reason')),
  'form-error': createState(
    `/denial/${SAMPLE_IDS.adalimumabDenial}/edit`,
    samples,
    fillField('Appeal deadline', '1/16/26'),
    pressButton('Save denial'),
    waitForText(/Choose a date on or after/),
  ),
  'form-long': createState(
    `/denial/${LONG_SAMPLE_IDS.denial}/edit`,
    longContent,
    waitForText('Reason'),
  ),
  calendar: createState(
    denialFormPath,
    samples,
    pressButton('Open calendar for Decision date'),
    waitForText('January 2027'),
  ),
  'count-days': createState(
    denialFormPath,
    samples,
    fillField('Decision date', '1/8/27'),
    pressButton('Count days for Appeal deadline'),
    fillField('Number of days', '180'),
    waitForText(/180 calendar days/),
  ),
  actions: createState(
    deniedRequestPath,
    samples,
    pressButton('More denial actions'),
    waitForText("I'm not appealing"),
  ),
});
