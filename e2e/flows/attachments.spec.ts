import { createMarkedImage } from '../../test/markedImage';
import {
  dragCropHandle,
  EMPTY_REQUEST_PATH,
  importFile,
  SCAN_PATH,
  scanPages,
} from '../support/attachmentSteps';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test('three scanned pages become a PDF that a word of their text finds', async ({ app, page }) => {
  await app.open(EMPTY_REQUEST_PATH, { hasSampleRecords: true });
  await pressButton(page, 'Add attachment');
  await pressButton(page, /^Scan/);
  await scanPages(page, 3);
  await pressButton(page, 'Review');

  await page.getByRole('radio', { name: 'Page 2' }).click();
  await pressButton(page, 'Crop');
  await dragCropHandle(page, 'Bottom right corner', { x: -25, y: -60 });
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Apply crop');
  await pressButton(page, 'Save as PDF');

  await pressButton(page, /^Scan Jan 11, 2027/);
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await expect(
    page.getByRole('document', { name: 'Scan Jan 11, 2027' }).getByRole('img'),
  ).toHaveCount(3);

  await app.navigate('/');
  await page.getByLabel('Search notes, letters, numbers').last().fill('ombudsman');
  await expect(page.getByRole('button', { name: /Lumbar MRI.*ombudsman/s })).toBeVisible();
});

test('dragging a crop handle trims the page', async ({ app, page }) => {
  await app.open(SCAN_PATH, { hasSampleRecords: true });
  await scanPages(page, 1);
  await pressButton(page, 'Review');
  await pressButton(page, 'Crop');

  await dragCropHandle(page, 'Left edge', { x: 100, y: 0 });

  await expect(page.getByRole('slider', { name: 'Left edge' })).toHaveAttribute(
    'aria-valuetext',
    /^[23]\d% trimmed$/,
  );
});

test('unsaved pages are still there after a relaunch', async ({ app, page }) => {
  await app.open(SCAN_PATH, { hasSampleRecords: true });
  await scanPages(page, 2);

  await page.goto(EMPTY_REQUEST_PATH);
  await pressButton(page, /^Unsaved scan/);
  await pressButton(page, 'Save as PDF');

  await expect(page.getByText('PDF · 2 pages')).toBeVisible();
});

test('an imported image opens and zooms', async ({ app, page }) => {
  await app.open(EMPTY_REQUEST_PATH, { hasSampleRecords: true });
  await pressButton(page, 'Add attachment');
  await importFile(page, 'Member card.jpg', await (await createMarkedImage()).jpeg().toBuffer());
  await pressButton(page, /^Member card/);
  const image = page.getByLabel('Member card', { exact: true });

  await pressButton(page, 'Zoom in');

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(700);
});
