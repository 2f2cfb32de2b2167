import { fillField, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test('a new user records a denial, sees its deadline, and keeps it after a reload', async ({
  app,
  page,
}) => {
  async function expectTimeline() {
    for (const text of [
      '5 days left',
      'Appeal deadline',
      'Treatment added',
      'Request submitted',
      /Records do not show/,
    ]) {
      await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
    }
  }

  await app.open('/', { isOnboarded: false });
  await pressButton(page, 'Start');
  await pressButton(page, 'Add treatment');
  await fillField(page, 'Name', 'Adalimumab');
  await pressButton(page, 'Save treatment');

  await pressButton(page, 'Add request');
  await fillField(page, 'Insurer or plan', 'Example Health');
  await fillField(page, 'Submitted date', '11/3/26');
  await pressButton(page, 'Save request');

  await pressButton(page, 'Add denial');
  await page.getByRole('radio', { name: 'Step therapy required' }).click();
  await fillField(
    page,
    "The insurer's exact words",
    'Records do not show a trial of an alternative.',
  );
  await fillField(page, 'Decision date', 'Nov 12, 2026');
  await fillField(page, 'Appeal deadline', '2027-01-16');
  await pressButton(page, 'Save denial');

  await expect(page.getByRole('button', { name: 'Add appeal', exact: true }).last()).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Edit treatment' })).toBeVisible();
  await pressButton(page, 'Back');
  await expectTimeline();

  await page.reload();
  await expectTimeline();
});
