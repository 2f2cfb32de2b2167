import type { Page } from '@playwright/test';

import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { PRO_SAMPLES } from '../support/samples';
import { chooseOption, fillField, pressButton } from '../support/steps';
import { swipeLeft } from '../support/swipeLeft';
import { expect, test } from '../support/test';

const DEADLINE_BANNER = /^[A-Za-z -]+ · (\d+ days? left|Due today|Overdue \d+ days?)$/;

async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await fillField(page, name, text);
  }
}

function expectDeadlines(page: Page, expected: string[]) {
  return expect(page.getByText(DEADLINE_BANNER).filter({ visible: true })).toHaveText(expected);
}

async function saveCall(page: Page, fields: Record<string, string>, followUp?: string) {
  await pressButton(page, 'Call');
  await fillFields(page, fields);
  if (followUp) await chooseOption(page, followUp);
  await pressButton(page, 'Save call');
}

test('an MRI goes from request through two appeals to approval and renewal', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open('/treatment/new', { isPro: true });

  await test.step('request', async () => {
    await fillFields(page, { Name: 'Lumbar MRI' });
    await chooseOption(page, 'Imaging');
    await pressButton(page, 'Save treatment');
    await pressButton(page, 'Add request');
    await fillFields(page, {
      'Insurer or plan': 'Example Health',
      'Submitted date': '1/4/27',
      'Decision due': '1/19/27',
    });
    await pressButton(page, 'Save request');
    await expectDeadlines(page, ['Decision due · 8 days left']);
  });

  await test.step('denial', async () => {
    await pressButton(page, 'Change status');
    await chooseOption(page, 'Denied');
    await chooseOption(page, 'Not medically necessary');
    await fillFields(page, { 'Decision date': '1/8/27', 'Appeal deadline': '3/9/27' });
    await pressButton(page, 'Save denial');
    await expectDeadlines(page, ['Appeal deadline · 57 days left']);
  });

  await test.step('first call, with a follow-up', async () => {
    await saveCall(page, { 'Note for this call': 'Fax it.', 'Call reference': 'C-1' }, '1 week');
    await expectDeadlines(page, ['Follow-up · 7 days left', 'Appeal deadline · 57 days left']);
  });

  await test.step('first appeal, filed', async () => {
    await pressButton(page, 'Add appeal');
    await fillFields(page, { 'Filed date': '1/11/27', 'Answer due': '2/10/27' });
    await pressButton(page, 'Save case');
    await expectDeadlines(page, ['Follow-up · 7 days left', 'Answer due · 30 days left']);
  });

  await test.step('second call, and the overdue follow-up is done', async () => {
    await app.setNow('2027-01-20T15:00:00.000Z');
    await expectDeadlines(page, ['Follow-up · Overdue 2 days', 'Answer due · 21 days left']);
    await saveCall(page, { 'Note for this call': 'In review.' });
    await pressButton(page, /Fax it\./);
    await pressButton(page, 'Mark follow-up done');
    await expectDeadlines(page, []);
    await pressButton(page, 'Back');
    await expectDeadlines(page, ['Answer due · 21 days left']);
  });

  await test.step('first appeal lost, second appeal added', async () => {
    await pressButton(page, 'Open appeal');
    await pressButton(page, 'Record outcome');
    await chooseOption(page, 'Lost');
    await pressButton(page, 'Save case');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Add next level' }).click();
    await fillFields(page, { 'File by': '2/19/27' });
    await pressButton(page, 'Save case');
    await expectDeadlines(page, ['File by · 30 days left']);
  });

  await test.step('second appeal filed, third call', async () => {
    await pressButton(page, 'Open appeal');
    await pressButton(page, 'Mark as filed');
    await fillFields(page, { 'Answer due': '2/4/27' });
    await pressButton(page, 'Save case');
    await saveCall(page, { 'Note for this call': 'Second appeal received.' });
    await expectDeadlines(page, ['Answer due · 15 days left']);
  });

  await test.step('second appeal won, request approved', async () => {
    await pressButton(page, 'Record outcome');
    await chooseOption(page, 'Won');
    await pressButton(page, 'Save case');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Set to approved' }).click();
    await fillFields(page, { 'Approved from': '1/20/27', 'Approved through': '4/20/27' });
    await pressButton(page, 'Save status');
    await pressButton(page, 'Open request');
    await expectDeadlines(page, ['Approval ends · 90 days left']);
    await expect(page.getByRole('button', { name: /^Call with Example Health/ })).toHaveCount(3);
  });

  await test.step('renewal', async () => {
    await pressButton(page, 'Renew');
    await pressButton(page, 'Save renewal');
    await expect(page.getByRole('heading', { name: 'Renewal of' })).toBeVisible();
    await expectDeadlines(page, []);
  });

  await test.step("a draft renewal leaves the approval's end open", async () => {
    await pressButton(page, 'Back');
    await expectDeadlines(page, ['Approval ends · 90 days left']);
  });
});

test('a call note starts three taps from a deadline on the Timeline', async ({ app, page }) => {
  await app.open('/', PRO_SAMPLES);
  const note = page.getByRole('textbox', { name: 'Note for this call' });

  await pressButton(page, /Appeal deadline/);
  await pressButton(page, 'Call');
  await note.click();

  await expect(note).toBeFocused();
});

test('a call note is still there after a restart', async ({ app, page }) => {
  const callPath = `/request/${SAMPLE_IDS.adalimumabRequest}/call`;
  await app.open(callPath, { hasSampleRecords: true });
  await fillFields(page, { 'Note for this call': 'On hold since 10.' });
  await app.sendToBackground(5);
  // Database operations run in order, so the draft is stored once another screen has loaded.
  await pressButton(page, 'Open the last call');
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();

  await page.goto(callPath);

  await expect(page.getByRole('textbox', { name: 'Note for this call' })).toHaveValue(
    'On hold since 10.',
  );
});

test.describe('a swipe deletes', () => {
  test.use({ hasTouch: true });

  for (const [recordType, name] of Object.entries({
    case: /^Step therapy/,
    communication: /^Call with Example Health/,
    reference: /^Copy Authorization number/,
  })) {
    test(`a ${recordType}`, async ({ app, page }) => {
      await app.open(`/request/${SAMPLE_IDS.adalimumabRequest}`, { hasSampleRecords: true });
      const row = page.getByRole('button', { name });

      await swipeLeft(row);
      await pressButton(page, 'Delete');

      await expect(row).toHaveCount(0);
    });
  }
});
