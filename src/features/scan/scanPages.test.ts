import { FULL_CROP } from '@/domain/imageGeometry';
import { listPagePaths } from '@/domain/scanPage';

import { cachePickedFile } from '../../../dev/filePicker.fake';
import { SAMPLE_JPEG } from '../../../dev/sampleJpeg';
import {
  type AttachmentFixture,
  createAttachmentFixture,
} from '../../../test/createAttachmentFixture';
import { createMarkedImage, inspectMarkedImage } from '../../../test/markedImage';
import { addScanPage, discardScan, editScanPage, moveScanPage, removeScanPage } from './scanPages';

let fixture: AttachmentFixture;

beforeEach(async () => {
  fixture = await createAttachmentFixture();
});

const topHalf = { x: 0, y: 0, width: 1, height: 0.5 };

async function scanMarkedPage(width?: number, height?: number) {
  await fixture.scanPages(1, await (await createMarkedImage(width, height)).jpeg().toBuffer());
  return fixture.getPage(0);
}

async function inspectFirstPage() {
  return inspectMarkedImage(await fixture.readStored((await fixture.getPage(0)).imagePath));
}

test('a page is downscaled to a long edge of 2000 px', async () => {
  await scanMarkedPage(1800, 2400);

  expect(await inspectFirstPage()).toMatchObject({ width: 1500, height: 2000 });
});

test('a crop applies to the rotated photo', async () => {
  const page = await scanMarkedPage();

  await editScanPage(fixture.dependencies, fixture.owner, page, { rotation: 90, crop: topHalf });

  expect(await inspectFirstPage()).toEqual({
    width: 80,
    height: 30,
    markedCorner: 'top right,bottom right',
  });
});

test('a crop can be widened again', async () => {
  const { dependencies, owner } = fixture;
  await editScanPage(dependencies, owner, await scanMarkedPage(), { rotation: 0, crop: topHalf });

  await editScanPage(dependencies, owner, await fixture.getPage(0), {
    rotation: 0,
    crop: FULL_CROP,
  });

  expect(await inspectFirstPage()).toEqual({ width: 60, height: 80, markedCorner: 'top left' });
});

test('a retaken page keeps its position', async () => {
  await fixture.scanPages(2);
  const [firstPage, secondPage] = await fixture.listPages();
  const { uri } = await cachePickedFile(fixture.dependencies.fileStore, {
    name: 'photo.jpg',
    content: SAMPLE_JPEG,
  });

  await addScanPage(
    fixture.dependencies,
    fixture.owner,
    { takePicture: async () => uri },
    firstPage,
  );

  expect(await fixture.listPages()).toEqual([
    expect.not.objectContaining({ photoPath: firstPage?.photoPath }),
    secondPage,
  ]);
});

test('a page moves to another position', async () => {
  await fixture.scanPages(3);
  const [firstPage, secondPage, thirdPage] = await fixture.listPages();

  await moveScanPage(fixture.dependencies, fixture.owner, 0, 1);

  expect(await fixture.listPages()).toEqual([secondPage, firstPage, thirdPage]);
});

test('removing a page leaves only the files of the other pages', async () => {
  await fixture.scanPages(2);
  const secondPage = await fixture.getPage(1);

  await removeScanPage(fixture.dependencies, fixture.owner, await fixture.getPage(0));

  expect(await fixture.listFiles()).toEqual(listPagePaths([secondPage]).sort());
});

test('a discarded scan leaves nothing behind', async () => {
  await fixture.scanPages(2);

  await discardScan(fixture.dependencies, fixture.owner);

  expect([await fixture.listPages(), await fixture.listFiles()]).toEqual([[], []]);
});
