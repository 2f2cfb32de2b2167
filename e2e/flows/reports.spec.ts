import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { expect, test } from '../support/test';

const EVIDENCE_PATH = `/reports/evidence?requestId=${SAMPLE_IDS.adalimumabRequest}`;

test('previews and shares a report about one person', async ({ app, page }) => {
  await app.open('/export', { hasSampleRecords: true, isPro: true });
  await page.getByRole('button', { name: /^(PDF r|R)eports/ }).click();
  await page.getByRole('button', { name: /^Communication summary/ }).click();
  await page.getByRole('button', { name: /^Treatment or person/ }).click();
  await page.getByRole('radio', { name: /^Theo/ }).click();
  await expect(page.getByText('3 contacts in this selection')).toBeVisible();
  await page.getByRole('button', { name: 'Preview report' }).click();
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();

  expect((await download).suggestedFilename()).toBe('Communication-summary-2027-01-11.pdf');
});

test('appends the denial letter to the evidence packet', async ({ app, page }) => {
  await app.open(EVIDENCE_PATH, { hasSampleRecords: true, isPro: true });

  await page.getByRole('button', { name: 'Preview report' }).click();

  // The cover, two pages of sections and the letter's three pages.
  await expect(page.getByRole('img', { name: /^Page \d/ })).toHaveCount(6);
});

test('continues to the evidence packet after a purchase', async ({ app, page }) => {
  await app.open(EVIDENCE_PATH, { hasSampleRecords: true });

  await page.getByRole('button', { name: /^Get Lifetime/ }).click();

  await expect(page.getByRole('checkbox', { name: /^Denial letter/ })).toBeChecked();
});
