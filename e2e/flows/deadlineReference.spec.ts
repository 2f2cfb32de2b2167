import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { expect, test } from '../support/test';

test('the reference starts on the plan type of the request', async ({ app, page }) => {
  await app.open(`/denial/${SAMPLE_IDS.adalimumabDenial}/edit`, { hasSampleRecords: true });

  await page.getByRole('button', { name: 'Show deadline reference' }).click();

  await expect(page.getByRole('button', { name: 'Plan type, Medicare Part D' })).toBeVisible();
});

test('a search without results can be widened to all plan types', async ({ app, page }) => {
  await app.open('/deadline-reference?planType=tricare');
  await page.getByRole('searchbox').pressSequentially('tier');

  await page.getByRole('button', { name: 'Search all plan types' }).click();

  await expect(page.getByRole('heading', { name: 'Medicare Part D' })).toBeVisible();
});
