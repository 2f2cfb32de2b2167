import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

import { MAX_ATTACHMENT_BYTES } from '@/domain/fileType';
import { FULL_CROP } from '@/domain/imageGeometry';
import { countPdfPages } from '@/features/pdf/parsePdf';

import { addAttachment } from '../../../test/builders';
import {
  type AttachmentFixture,
  createAttachmentFixture,
} from '../../../test/createAttachmentFixture';
import { createPdfBytes } from '../../../test/createPdfBytes';
import { createMarkedImage, inspectMarkedImage } from '../../../test/markedImage';
import { editScanPage } from './scanPages';

let fixture: AttachmentFixture;

beforeEach(async () => {
  fixture = await createAttachmentFixture();
});

const readSavedPdf = async () => fixture.readStored((await fixture.getRow()).localPath);

async function inspectPdfImages(bytes: Uint8Array) {
  const { context } = await PDFDocument.load(bytes);
  const images = context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream)
    .filter((stream) => stream.dict.get(PDFName.of('Subtype')) === PDFName.of('Image'));
  return Promise.all(images.map((image) => inspectMarkedImage(image.contents)));
}

function printEveryPageAs(pdfBytes: Uint8Array) {
  const { fileStore, pdfPrinter } = fixture.dependencies;
  pdfPrinter.printHtml = async () => {
    const uri = fileStore.createTemporaryUri('print.pdf');
    await fileStore.write(uri, pdfBytes);
    return uri;
  };
}

test('saves the pages as one PDF attachment', async () => {
  await fixture.scanPages(3);

  await fixture.save();

  expect(await fixture.listRows()).toMatchObject([{ fileName: 'Scan Jan 11, 2027.pdf', pages: 3 }]);
});

test('four pages rotated by 0, 90, 180 and 270 degrees are four whole pages', async () => {
  await fixture.scanPages(4, await (await createMarkedImage()).jpeg().toBuffer());
  for (const [index, rotation] of ([0, 90, 180, 270] as const).entries()) {
    await editScanPage(fixture.dependencies, fixture.owner, await fixture.getPage(index), {
      rotation,
      crop: FULL_CROP,
    });
  }

  await fixture.save();

  expect(await inspectPdfImages(await readSavedPdf())).toEqual([
    { width: 60, height: 80, markedCorner: 'top left' },
    { width: 80, height: 60, markedCorner: 'top right' },
    { width: 60, height: 80, markedCorner: 'bottom right' },
    { width: 80, height: 60, markedCorner: 'bottom left' },
  ]);
});

test('drops a blank page that the printer adds', async () => {
  await fixture.scanPages(2);
  printEveryPageAs(await createPdfBytes({ pageCount: 2 }));

  await fixture.save();

  expect(await countPdfPages(await readSavedPdf())).toBe(2);
});

test('reports progress after each page', async () => {
  await fixture.scanPages(3);
  const onProgress = jest.fn();

  await fixture.save({ onProgress });

  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
});

test('a saved scan is no longer unsaved', async () => {
  await fixture.scanPages(1);

  await fixture.save();

  expect(await fixture.listPages()).toEqual([]);
});

test('a cancelled save keeps the pages and adds nothing', async () => {
  await fixture.scanPages(2);
  const filesBefore = await fixture.listFiles();
  const controller = new AbortController();

  await fixture.save({ signal: controller.signal, onProgress: () => controller.abort() });

  expect([await fixture.listRows(), await fixture.listFiles()]).toEqual([[], filesBefore]);
});

test('a scan can replace a missing file', async () => {
  const attachmentId = await addAttachment(fixture.dependencies.database, fixture.owner);
  const target = { ...fixture.owner, attachmentId };
  await fixture.scanPages(2, undefined, target);

  await fixture.save({}, target);

  expect(await fixture.listRows()).toMatchObject([
    { id: attachmentId, fileName: 'Denial letter.pdf', pages: 2 },
  ]);
});

describe('a scan over 25 MB', () => {
  beforeEach(async () => {
    await fixture.scanPages(3);
    const document = await PDFDocument.create();
    const stream = document.context.stream(new Uint8Array(Math.floor(MAX_ATTACHMENT_BYTES * 0.4)));
    document.addPage().node.set(PDFName.of('Contents'), document.context.register(stream));
    printEveryPageAs(await document.save());
  });

  test('keeps its pages if the user declines to split it', async () => {
    await fixture.save({ confirmParts: async () => false });

    expect(await fixture.listPages()).toHaveLength(3);
  });

  test('is saved in parts', async () => {
    await fixture.save({ confirmParts: async (partCount) => partCount === 2 });

    expect(await fixture.listRows()).toMatchObject([
      { fileName: 'Scan Jan 11, 2027 (part 1 of 2).pdf', pages: 2 },
      { fileName: 'Scan Jan 11, 2027 (part 2 of 2).pdf', pages: 1 },
    ]);
  });
});
