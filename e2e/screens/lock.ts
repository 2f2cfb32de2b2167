import type { Page } from '@playwright/test';

import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

function expectLockScreen(page: Page, text: string) {
  return expect(page.getByRole('dialog').getByText(text)).toBeVisible();
}

defineScreens('lock', {
  locked: async ({ app, page }) => {
    await app.open('/', { modes: { lockFlagStore: 'on', authenticator: 'cancel' } });
    await expectLockScreen(page, 'Your records are locked');
  },
  'prompt-failed': async ({ app, page }) => {
    await app.open('/', { modes: { lockFlagStore: 'on', authenticator: 'error' } });
    await expectLockScreen(page, 'could not check that it is you');
  },
  'flag-unreadable': async ({ app, page }) => {
    await app.open('/', { modes: { lockFlagStore: 'unreadable' } });
    await expectLockScreen(page, 'The lock could not be checked');
  },
  'passcode-removed': async ({ app, page }) => {
    await app.open('/', { modes: { lockFlagStore: 'on', authenticator: 'no_passcode' } });
    await expectLockScreen(page, 'This phone has no passcode');
  },
  'setting-unavailable': async ({ app, page }) => {
    await app.open('/settings', { modes: { authenticator: 'passcode_only' } });
    await page.getByText('Set up face or fingerprint unlock').scrollIntoViewIfNeeded();
  },
});
