import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test('the reference starts on the plan type of the request', async ({ app, page }) => {
  await app.open(`/denial/${SAMPLE_IDS.adalimumabDenial}/edit`, { hasSampleRecords: true });

  await pressButton(page, 'Show deadline reference');

  await expect(page.getByRole('button', { name: 'Plan type, Medicare Part D' })).toBeVisible();
});

test('a search without results can be widened to all plan types', async ({ app, page }) => {
  await app.open('/deadline-reference?planType=tricare');
  await page.getByRole('searchbox').pressSequentially('tier');

  await pressButton(page, 'Search all plan types');

  await expect(page.getByRole('heading', { name: 'Medicare Part D' })).toBeVisible();
});
