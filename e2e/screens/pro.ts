import type { Page } from '@playwright/test';

import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).first()).toBeVisible();
}

defineScreens('pro', {
  async 'cap-reached'({ app, page }) {
    await app.open('/pro?cap=request');
    await waitForText(page, '$39.99');
  },
  async loading({ app, page }) {
    await app.open('/pro', { modes: { billing: 'slow' } });
    await waitForText(page, 'Getting prices from the store');
  },
  async unreachable({ app, page }) {
    await app.open('/pro', { modes: { billing: 'unreachable' } });
    await waitForText(page, 'The store can’t be reached');
  },
  async purchasing({ app, page }) {
    await app.open('/pro');
    await waitForText(page, '$39.99');
    await app.setMode('billing', 'slow');
    await pressButton(page, 'Get Lifetime');
    await waitForText(page, 'Waiting for the store');
  },
  async cancelled({ app, page }) {
    await app.open('/pro', { modes: { billing: 'cancel' } });
    await pressButton(page, 'Get Lifetime');
    await waitForText(page, 'Purchase cancelled');
  },
  async declined({ app, page }) {
    await app.open('/pro', { modes: { billing: 'refuse' } });
    await pressButton(page, 'Get Lifetime');
    await waitForText(page, 'The store declined the purchase');
  },
  async pending({ app, page }) {
    await app.open('/pro', { modes: { billing: 'pending' } });
    await pressButton(page, 'Get Lifetime');
    await waitForText(page, 'Waiting for approval');
  },
  async 'nothing-to-restore'({ app, page }) {
    await app.open('/pro');
    await pressButton(page, 'Restore purchases');
    await waitForText(page, 'Nothing to restore');
  },
  async restored({ app, page }) {
    await app.open('/pro', { isPro: true });
    await pressButton(page, 'Restore purchases');
    await waitForText(page, 'Purchase restored');
  },
  async monthly({ app, page }) {
    await app.open('/pro');
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await pressButton(page, 'Subscribe for');
    await waitForText(page, 'Manage subscription');
  },
  async 'lifetime-with-monthly'({ app, page }) {
    await app.open('/pro');
    await page.getByRole('radio', { name: 'Monthly' }).click();
    await pressButton(page, 'Subscribe for');
    await pressButton(page, 'Get Lifetime');
    await pressButton(page, 'Later');
    await waitForText(page, 'Cancel your Monthly subscription');
  },
  async ended({ app, page }) {
    await app.open('/pro', { isPro: true });
    await app.endPro();
    await waitForText(page, 'Pro has ended');
  },
});
