import { defineScreens } from '../support/defineScreens';
import { waitForText } from '../support/steps';

defineScreens('welcome', {
  start: async ({ app, page }) => {
    await app.open('/', { isOnboarded: false });
    await waitForText(page, 'Start');
  },
});
