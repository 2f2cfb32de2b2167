import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { expect, test } from '../support/test';
import { chooseImportFile, downloadSharedFile } from '../support/transferFiles';

test('a full backup brings records and files back after Delete all data', async ({ app, page }) => {
  await app.open('/settings', { hasSampleRecords: true });
  await page.getByRole('button', { name: 'Backup advice' }).click();
  const backup = await downloadSharedFile(page, 'Create full backup');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('All data deleted')).toBeVisible();

  await app.navigate('/import');
  await chooseImportFile(page, backup.buffer);
  await page.getByRole('button', { name: 'Restore backup' }).click();
  await page.getByRole('button', { name: 'Open Timeline' }).click();

  await expect(page.getByText('Upcoming deadlines')).toBeVisible();
  await app.navigate(`/request/${SAMPLE_IDS.adalimumabRequest}`);
  await expect(page.getByText('PDF · 3 pages')).toBeVisible();
});

test('the Markdown export can be narrowed to one treatment', async ({ app, page }) => {
  await app.open('/export/markdown', { hasSampleRecords: true });

  await page.getByRole('button', { name: 'Records to include' }).click();
  await page.getByRole('radio', { name: 'Lumbar MRI' }).click();
  await expect(page.getByRole('heading', { name: 'Lumbar MRI' })).toBeVisible();
  const markdown = await downloadSharedFile(page, 'Share Markdown');

  expect(markdown.buffer.toString().match(/^# .*/gm)).toEqual(['# Lumbar MRI']);
});
