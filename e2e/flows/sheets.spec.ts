import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test.beforeEach(async ({ app, page }) => {
  await app.open(`/communication/${SAMPLE_IDS.followUpCall}/edit`, { hasSampleRecords: true });
  await pressButton(page, 'Open calendar for Date');
  await expect(page.getByRole('button', { name: 'Clear date' })).toBeInViewport({ ratio: 1 });
});

test('a day picked in the calendar fills the field', async ({ page }) => {
  await page.getByTestId('react-native-paper-dates-day-2026-11-21').click();

  await expect(page.getByRole('textbox', { name: 'Date', exact: true })).toHaveValue(
    'Dec 21, 2026',
  );
});

test('a press on the backdrop closes a sheet', async ({ page }) => {
  await page.mouse.click(195, 80);

  await expect(page.getByText('Clear date')).toHaveCount(0);
});

test('dragging the handle down closes a sheet', async ({ page }) => {
  const { y: contentTop } = await page
    .getByRole('dialog')
    .evaluate((dialog) => dialog.getBoundingClientRect());

  await page.mouse.move(195, contentTop - 10);
  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Clear date')).toHaveCount(0);
});

test('a sheet stays open when its space shrinks, as it does above the keyboard', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 400 });

  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('dialog')).toBeVisible();
});
