import type { Page } from '@playwright/test';

import { pressButton } from './steps';
import { expect } from './test';

/** Opens the reminder sheet from the menu of the request that is showing. */
export async function openReminderSheet(page: Page) {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Set reminder');
  await expect(page.getByRole('dialog', { name: 'Set reminder' })).toBeVisible();
}

export async function checkLeadTimes(page: Page, ...names: string[]) {
  for (const name of names) {
    const checkbox = page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }
}

export async function setReminders(page: Page, ...leadTimeNames: string[]) {
  await openReminderSheet(page);
  await checkLeadTimes(page, ...leadTimeNames);
  await pressButton(page, 'Done');
  await expect(page.getByText('On the day')).toBeHidden();
}
