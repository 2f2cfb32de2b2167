import { expect, test } from '../support/test';

test('a new user records a denial, sees its deadline, and keeps it after a reload', async ({
  app,
  page,
}) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fillField = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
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
  await pressButton('Start');
  await pressButton('Add treatment');
  await fillField('Name', 'Adalimumab');
  await pressButton('Save treatment');

  await pressButton('Add request');
  await fillField('Insurer or plan', 'Example Health');
  await fillField('Submitted date', '11/3/26');
  await pressButton('Save request');

  await pressButton('Add denial');
  await page.getByRole('radio', { name: 'Step therapy required' }).click();
  await fillField("The insurer's exact words", 'Records do not show a trial of an alternative.');
  await fillField('Decision date', 'Nov 12, 2026');
  await fillField('Appeal deadline', '2027-01-16');
  await pressButton('Save denial');

  await expect(page.getByRole('button', { name: 'Add appeal', exact: true }).last()).toBeVisible();
  await pressButton('Back');
  await expect(page.getByRole('button', { name: 'Edit treatment' })).toBeVisible();
  await pressButton('Back');
  await expectTimeline();

  await page.reload();
  await expectTimeline();
});
