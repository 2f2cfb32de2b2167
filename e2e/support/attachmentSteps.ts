import type { Page } from '@playwright/test';

import { SAMPLE_IDS } from '../../dev/samples/sampleIds';
import { pressButton } from './steps';
import { expect } from './test';

export const EMPTY_REQUEST_PATH = `/request/${SAMPLE_IDS.submittedRequest}`;
export const SCAN_PATH = `/scan?ownerType=request&ownerId=${SAMPLE_IDS.submittedRequest}`;

export async function scanPages(page: Page, pageCount: number) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await pressButton(page, 'Take picture');
    await expect(page.getByText(new RegExp(`^${pageNumber} pages? scanned$`))).toBeVisible();
  }
}

export async function dragCropHandle(page: Page, name: string, offset: { x: number; y: number }) {
  const handle = page.getByRole('slider', { name });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`The handle "${name}" has no bounding box`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: 10,
  });
  await page.mouse.up();
}

/** Chooses "Import a file" in the open attach sheet. */
export async function importFile(page: Page, name: string, content: Uint8Array | string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import a file/);
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}
