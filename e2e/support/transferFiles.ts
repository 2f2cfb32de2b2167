import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Presses the button that opens the share sheet, which the preview turns into a download. */
export async function downloadSharedFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Picks a file on the Import screen. */
export async function chooseImportFile(page: Page, content: Buffer | object): Promise<void> {
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await chooserEvent
  ).setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer });
}
