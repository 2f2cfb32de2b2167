import { defineScreens } from '../support/defineScreens';
import { pressButton, waitForText } from '../support/steps';

defineScreens('pro', {
  'cap-reached': async ({ app, page }) => {
    await app.open('/pro?cap=request');
    await waitForText(page, '$39.99');
  },
  loading: async ({ app, page }) => {
    await app.open('/pro', { modes: { billing: 'slow' } });
    await waitForText(page, 'Getting prices from the store');
  },
  unreachable: async ({ app, page }) => {
    await app.open('/pro', { modes: { billing: 'unreachable' } });
    await waitForText(page, 'The store can’t be reached');
  },
  purchasing: async ({ app, page }) => {
    await app.open('/pro');
    await waitForText(page, '$39.99');
    await app.setMode('billing', 'slow');
    await pressButton(page, /^Get Lifetime/);
    await waitForText(page, 'Waiting for the store');
  },
  cancelled: async ({ app, page }) => {
    await app.open('/pro', { modes: { billing: 'cancel' } });
    await pressButton(page, /^Get Lifetime/);
    await waitForText(page, 'Purchase cancelled');
  },
  declined: async ({ app, page }) => {
    await app.open('/pro', { modes: { billing: 'refuse' } });
    await pressButton(page, /^Get Lifetime/);
    await waitForText(page, 'The store declined the purchase');
  },
  pending: async ({ app, page }) => {
    await app.open('/pro', { modes: { billing: 'pending' } });
    await pressButton(page, /^Get Lifetime/);
    await waitForText(page, 'Waiting for approval');
  },
  'nothing-to-restore': async ({ app, page }) => {
    await app.open('/pro');
    await pressButton(page, 'Restore purchases');
    await waitForText(page, 'Nothing to restore');
  },
  restored: async ({ app, page }) => {
    await app.open('/pro', { isPro: true });
    await pressButton(page, 'Restore purchases');
    await waitForText(page, 'Purchase restored');
  },
  monthly: async ({ app, page }) => {
    await app.open('/pro');
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await pressButton(page, /^Subscribe for/);
    await waitForText(page, 'Manage subscription');
  },
  'lifetime-with-monthly': async ({ app, page }) => {
    await app.open('/pro');
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await pressButton(page, /^Subscribe for/);
    await pressButton(page, /^Get Lifetime/);
    await pressButton(page, 'Later');
    await waitForText(page, 'Cancel your Monthly subscription');
  },
  ended: async ({ app, page }) => {
    await app.open('/pro', { isPro: true });
    await app.endPro();
    await waitForText(page, 'Pro has ended');
  },
});
