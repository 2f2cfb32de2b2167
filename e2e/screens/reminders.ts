import type { Page } from '@playwright/test';

import { LONG_SAMPLE_IDS, SAMPLE_IDS } from '../../dev/samples/sampleIds';
import type { AppDriver } from '../support/AppDriver';
import { defineScreens } from '../support/defineScreens';
import { checkLeadTimes, openReminderSheet, setReminders } from '../support/reminderSteps';
import { expect } from '../support/test';

const REQUEST_PATH = `/request/${SAMPLE_IDS.adalimumabRequest}`;

async function openFilledList(app: AppDriver, page: Page, notificationsMode: string) {
  await app.open(REQUEST_PATH, {
    hasSampleRecords: true,
    modes: { notifications: notificationsMode },
  });
  await setReminders(page, 'On the day', '3 days before');
  await app.navigate(`/request/${SAMPLE_IDS.approvedRequest}`);
  await setReminders(page, '30 days before');
  await app.navigate('/reminders');
  await expect(page.getByRole('button', { name: 'Remove reminder: 30 days' })).toBeVisible();
}

defineScreens('reminders', {
  empty: async ({ app, page }) => {
    await app.open('/reminders');
    await expect(page.getByText('No reminders yet')).toBeVisible();
  },
  filled: ({ app, page }) => openFilledList(app, page, 'allow'),
  'permission-refused': ({ app, page }) => openFilledList(app, page, 'refuse'),
  'scheduling-failed': ({ app, page }) => openFilledList(app, page, 'failing'),
  'long-content': async ({ app, page }) => {
    await app.open(`/request/${LONG_SAMPLE_IDS.request}`, {
      hasLongContentRecords: true,
    });
    await app.setNow('2025-06-02T15:00:00.000Z');
    await app.sendToBackground(1);
    await setReminders(page, 'On the day', '1 day', '3 days', '7 days', '14 days');
    await app.navigate('/reminders');
    await expect(page.getByRole('button', { name: 'Remove reminder: 14 days' })).toBeVisible();
  },
  error: async ({ app, page }) => {
    await app.open('/reminders');
    await app.setDatabaseFault('read');
    await app.sendToBackground(1);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
  sheet: async ({ app, page }) => {
    await app.open(REQUEST_PATH, { hasSampleRecords: true });
    await openReminderSheet(page);
    await checkLeadTimes(page, '3 days before');
  },
  'sheet-permission-refused': async ({ app, page }) => {
    await app.open(REQUEST_PATH, { hasSampleRecords: true, modes: { notifications: 'refuse' } });
    await openReminderSheet(page);
    await checkLeadTimes(page, '3 days before');
  },
  'sheet-several-deadlines': async ({ app, page }) => {
    await app.open(`/request/${SAMPLE_IDS.wheelchairRequest}`, { hasSampleRecords: true });
    await openReminderSheet(page);
  },
  'sheet-save-failed': async ({ app, page }) => {
    await app.open(REQUEST_PATH, { hasSampleRecords: true });
    await openReminderSheet(page);
    await app.setDatabaseFault('write');
    await page.getByRole('checkbox', { name: '3 days before' }).click();
    await expect(page.getByText('could not be saved')).toBeVisible();
  },
});
