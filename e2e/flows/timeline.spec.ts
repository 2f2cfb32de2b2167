import type { Page } from '@playwright/test';

import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { expect, test } from '../support/test';

const CALL_COUNT = 300;

// One call a day, newest first, up to January 10, 2027.
const INSERT_CALLS = `
  WITH RECURSIVE sequence(number) AS (
    SELECT 1 UNION ALL SELECT number + 1 FROM sequence WHERE number < ${CALL_COUNT})
  INSERT INTO communications (
    id, created_at, updated_at, treatment_id, occurred_at, channel, party, summary, search_text)
  SELECT 'call-' || number, '', '', '${SAMPLE_IDS.adalimumab}',
    date('2027-01-11', -number || ' days') || 'T15:00:00.000Z', 'phone', 'Pharmacy',
    'Refill ' || number, 'refill ' || number
  FROM sequence`;

async function chooseFilter(page: Page, chipName: RegExp, optionName: string) {
  await page.getByRole('button', { name: chipName }).click();
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('radio', { name: optionName })).toBeHidden();
}

test('a reference number typed with spaces leads to its request', async ({ app, page }) => {
  await app.open('/', { hasSampleRecords: true });
  await page.getByRole('searchbox').pressSequentially('pa 2026 0048', { delay: 60 });

  await expect(page.getByText('Call with Example Health')).toBeHidden();
  const result = page.getByRole('button', { name: /Request submitted.*PA-2026-0048291/ });
  await expect(result.getByTestId('search-match')).toHaveText(['PA', '2026', '0048']);
  await result.click();
  await expect(page).toHaveURL(`/request/${SAMPLE_IDS.adalimumabRequest}`);
});

test('the search field keeps its focus while results change', async ({ app, page }) => {
  await app.open('/', { hasSampleRecords: true });
  await page.getByRole('searchbox').fill('orthodontist');

  await expect(page.getByText('Nothing found')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('filters combine, and can be cleared when nothing matches', async ({ app, page }) => {
  await app.open('/', { hasSampleRecords: true });

  await chooseFilter(page, /^Person/, 'Mom');
  await expect(page.getByText('Call with Example Health')).toBeHidden();
  await expect(page.getByText('Complaint filed')).toBeVisible();

  await chooseFilter(page, /^Event type/, 'Denials');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByText('Call with Example Health')).toBeVisible();
});

test('scrolling loads every page and keeps only nearby rows mounted', async ({ app, page }) => {
  await app.open('/', { hasSampleRecords: true });
  await expect(page.getByText('Call with Example Health')).toBeVisible();
  await app.executeSql(INSERT_CALLS);
  await page.reload();
  await expect(page.getByText('Refill 1', { exact: true })).toBeVisible();

  await expect(async () => {
    await page.getByTestId('timeline').evaluate((list) => list.scrollBy(0, list.scrollHeight));
    await expect(page.getByText(`Refill ${CALL_COUNT}`)).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect(page.getByText('Refill 40', { exact: true })).not.toBeAttached();
});
