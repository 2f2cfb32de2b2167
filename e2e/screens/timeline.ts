import type { Page } from '@playwright/test';

import { defineScreens } from '../support/defineScreens';
import { expect } from '../support/test';

async function searchFor(page: Page, searchText: string) {
  await page.getByRole('searchbox').fill(searchText);
  await expect(page.getByText('Upcoming deadlines')).toBeHidden();
}

defineScreens('timeline', {
  empty: async ({ app, page }) => {
    await app.open('/');
    await expect(page.getByText('Add your first treatment')).toBeVisible();
  },
  filled: async ({ app, page }) => {
    await app.open('/', { hasSampleRecords: true });
    await expect(page.getByText('Call with Example Health')).toBeVisible();
  },
  'long-content': async ({ app, page }) => {
    await app.open('/', { hasSampleRecords: true, hasLongContentRecords: true });
    await expect(page.getByText('Overdue deadlines')).toBeVisible();
  },
  'nothing-due': async ({ app, page }) => {
    await app.open('/treatment/new');
    await page.getByLabel('Name', { exact: true }).fill('Adalimumab');
    await page.getByRole('button', { name: 'Save treatment' }).click();
    await expect(page.getByRole('heading', { name: 'Adalimumab' })).toBeVisible();
    await app.navigate('/');
    await expect(page.getByText('Nothing is due in the next 60 days.').last()).toBeVisible();
  },
  'search-text': async ({ app, page }) => {
    await app.open('/', { hasSampleRecords: true });
    await searchFor(page, 'methotrexate');
    await expect(page.getByText('Denial letter.pdf')).toBeVisible();
  },
  'search-number': async ({ app, page }) => {
    await app.open('/', { hasSampleRecords: true, hasLongContentRecords: true });
    await searchFor(page, '2026 0048');
    await expect(page.getByText('Denial letter.pdf')).toBeVisible();
  },
  'no-results': async ({ app, page }) => {
    await app.open('/', { hasSampleRecords: true });
    await searchFor(page, 'orthodontist');
    await expect(page.getByText('Nothing found')).toBeVisible();
  },
  'filter-sheet': async ({ app, page }) => {
    await app.open('/', { hasSampleRecords: true, hasLongContentRecords: true });
    await page.getByRole('button', { name: 'Treatment, All treatments' }).click();
    await expect(page.getByRole('radio', { name: 'Knee MRI' })).toBeVisible();
  },
  filtered: async ({ app, page }) => {
    await app.open('/', { hasSampleRecords: true });
    await page.getByRole('button', { name: 'Treatment, All treatments' }).click();
    await page.getByRole('radio', { name: 'Knee MRI' }).click();
    await expect(page.getByText('Appeal won')).toBeVisible();
  },
  error: async ({ app, page }) => {
    await app.open('/', { hasSampleRecords: true });
    await expect(page.getByText('Call with Example Health')).toBeVisible();
    await app.setDatabaseFault('read');
    await app.sendToBackground(1);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  },
});
