import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { defineScreens } from '../support/defineScreens';
import { PRO_LONG_SAMPLES, PRO_SAMPLES } from '../support/samples';
import { fillField, pressButton, waitForText } from '../support/steps';

defineScreens('treatments', {
  'add-menu': async ({ app, page }) => {
    await app.open('/', PRO_SAMPLES);
    await pressButton(page, 'Add a record');
    await waitForText(page, 'PA request');
  },
  empty: async ({ app, page }) => {
    await app.open('/treatments');
    await waitForText(page, 'No treatments yet');
  },
  list: async ({ app, page }) => {
    await app.open('/treatments', PRO_SAMPLES);
    await waitForText(page, 'Adalimumab');
  },
  'list-long': async ({ app, page }) => {
    await app.open('/treatments', PRO_LONG_SAMPLES);
    await waitForText(page, /requests?$/);
  },
  'list-error': async ({ app, page }) => {
    await app.open('/');
    await app.setDatabaseFault('read');
    await app.navigate('/treatments');
    await waitForText(page, 'This could not be loaded');
  },
  detail: async ({ app, page }) => {
    await app.open(`/treatment/${SAMPLE_IDS.adalimumab}`, PRO_SAMPLES);
    await waitForText(page, 'Requests');
  },
  'detail-empty': async ({ app, page }) => {
    await app.open('/treatment/new');
    await fillField(page, 'Name', 'Adalimumab');
    await pressButton(page, 'Save treatment');
    await waitForText(page, /No request yet/);
  },
  'detail-long': async ({ app, page }) => {
    await app.open(`/treatment/${LONG_SAMPLE_IDS.treatment}`, PRO_LONG_SAMPLES);
    await waitForText(page, 'Requests');
  },
  form: async ({ app, page }) => {
    await app.open(`/treatment/${SAMPLE_IDS.wheelchair}/edit`, PRO_SAMPLES);
    await waitForText(page, 'Theo');
  },
  'form-error': async ({ app, page }) => {
    await app.open('/treatment/new');
    await pressButton(page, 'Save treatment');
    await waitForText(page, 'Fill this in.');
  },
  'form-discard': async ({ app, page }) => {
    await app.open('/treatment/new');
    await fillField(page, 'Name', 'Adalimumab');
    await pressButton(page, 'Close');
    await waitForText(page, 'Keep editing');
  },
  'form-save-failed': async ({ app, page }) => {
    await app.open('/treatment/new');
    await fillField(page, 'Name', 'Adalimumab');
    await app.setDatabaseFault('write');
    await pressButton(page, 'Save treatment');
    await waitForText(page, /could not be saved/);
  },
});
