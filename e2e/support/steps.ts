import type { Page } from '@playwright/test';

import { expect } from './test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
