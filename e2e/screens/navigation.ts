import { defineScreens } from '../support/defineScreens';
import { waitForText } from '../support/steps';

defineScreens('navigation', {
  'unknown-link': async ({ app, page }) => {
    await app.open('/unknown');
    await waitForText(page, 'This page is not here');
  },
});
