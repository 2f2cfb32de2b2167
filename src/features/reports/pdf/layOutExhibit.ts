import type { PDFDocument, PDFEmbeddedPage, PDFPage } from '@cantoo/pdf-lib';

import { fitInside, type Rectangle, type Size } from '@/domain/imageGeometry';
import { loadPdfLibrary } from '@/features/pdf/loadPdfLibrary';

import { flattenAnnotations } from './flattenAnnotations';
import { refreshFormAppearances } from './refreshFormAppearances';
import { CONTENT_BOX, REPORT_LAYOUT } from './reportLayout';

/** Adds a US Letter page with an outlined frame for content of `size`, clear of the margins. */
function addFramedPage(exhibit: PDFDocument, size: Size) {
  const { grayscale } = loadPdfLibrary();
  const { width, height } = fitInside(size, CONTENT_BOX);
  const x = CONTENT_BOX.left + (CONTENT_BOX.width - width) / 2;
  const frame: Rectangle = { x, y: CONTENT_BOX.top - height, width, height };
  const page = exhibit.addPage([REPORT_LAYOUT.width, REPORT_LAYOUT.height]);
  page.drawRectangle({ ...frame, borderWidth: 1, borderColor: grayscale(0.7) });
  return { page, frame };
}

function getVisibleBox(page: PDFPage) {
  const { x, y, width, height } = page.getCropBox();
  return {
    left: Math.min(x, x + width),
    right: Math.max(x, x + width),
    bottom: Math.min(y, y + height),
    top: Math.max(y, y + height),
  };
}

/** `rotation` is the clockwise angle, from 0 to 270, at which a viewer shows the source page. */
function addRotatedPage(content: PDFEmbeddedPage, rotation: number): void {
  const { degrees } = loadPdfLibrary();
  const isSideways = rotation === 90 || rotation === 270;
  const size = isSideways ? { width: content.height, height: content.width } : content;
  const { page, frame } = addFramedPage(content.doc, size);
  const scale = frame.width / size.width;
  // The content turns around its bottom left corner, which ends up in another corner of the frame.
  page.drawPage(content, {
    x: rotation === 180 || rotation === 270 ? frame.x + frame.width : frame.x,
    y: rotation === 90 || rotation === 180 ? frame.y + frame.height : frame.y,
    xScale: scale,
    yScale: scale,
    rotate: degrees(-rotation),
  });
}

/** Resolves with a new document that shows each page of `source`. Modifies `source`. */
export async function layOutPdfExhibit(source: PDFDocument): Promise<PDFDocument> {
  const { PDFDocument } = loadPdfLibrary();
  const pages = source.getPages();
  refreshFormAppearances(source);
  for (const page of pages) flattenAnnotations(page);
  await source.flush();

  const exhibit = await PDFDocument.create();
  const contents = await exhibit.embedPages(pages, pages.map(getVisibleBox));
  contents.forEach((content, index) => {
    const angle = pages[index]?.getRotation().angle ?? 0;
    addRotatedPage(content, ((angle % 360) + 360) % 360);
  });
  // Embedding is deferred until a flush, and a damaged page must fail here, not in the packet.
  await exhibit.flush();
  return exhibit;
}

export async function layOutImageExhibit(
  bytes: Uint8Array,
  format: 'jpeg' | 'png',
): Promise<PDFDocument> {
  const { PDFDocument } = loadPdfLibrary();
  const exhibit = await PDFDocument.create();
  const image = await (format === 'png' ? exhibit.embedPng(bytes) : exhibit.embedJpg(bytes));
  const { page, frame } = addFramedPage(exhibit, image);
  page.drawImage(image, frame);
  await exhibit.flush();
  return exhibit;
}
