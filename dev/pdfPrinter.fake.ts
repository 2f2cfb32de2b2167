import { fitInside } from '@/domain/imageGeometry';
import { loadPdfLibrary } from '@/features/pdf/loadPdfLibrary';
import type { FileStore } from '@/services/fileStore';
import { BORDERLESS_LETTER_LAYOUT, type PageLayout, type PdfPrinter } from '@/services/pdfPrinter';

import { createModeControl, type ModeControl } from './modeControl';

export interface FakePdfPrinter extends PdfPrinter, ModeControl<'succeed' | 'fail' | 'stall'> {
  readonly printedHtml: string[];
}

/** Resolves with a JPEG or PNG data URI for each page, or null for a blank page. */
type PageRenderer = (html: string, layout: PageLayout) => Promise<(string | null)[]>;

const extractFirstImage: PageRenderer = async (html) => [
  /data:image\/(?:jpeg|png);base64,[\w+/=]+/.exec(html)?.[0] ?? null,
];

async function createImagePdf(images: (string | null)[], layout: PageLayout): Promise<Uint8Array> {
  const { PDFDocument } = loadPdfLibrary();
  const document = await PDFDocument.create();
  for (const dataUri of images) {
    const page = document.addPage([layout.width, layout.height]);
    // A printed page has a content stream even when it is blank.
    page.pushOperators();
    if (dataUri === null) continue;
    const isPng = dataUri.startsWith('data:image/png');
    const image = await (isPng ? document.embedPng(dataUri) : document.embedJpg(dataUri));
    page.drawImage(image, fitInside(image, layout));
  }
  return document.save({ objectsPerTick: Infinity });
}

/**
 * Records the HTML and writes a valid one-page PDF that shows its first image, if it has one.
 * The browser preview passes `renderPages` to show the whole content.
 */
export function createFakePdfPrinter(
  fileStore: FileStore,
  renderPages: PageRenderer = extractFirstImage,
): FakePdfPrinter {
  const modeControl = createModeControl(['succeed', 'fail', 'stall']);
  const printedHtml: string[] = [];

  return {
    ...modeControl,
    printedHtml,
    async printHtml(html, layout = BORDERLESS_LETTER_LAYOUT) {
      if (modeControl.getMode() === 'fail') throw new Error('The PDF printer is in mode "fail".');
      if (modeControl.getMode() === 'stall') await new Promise(() => undefined);
      printedHtml.push(html);
      const uri = fileStore.createTemporaryUri('print.pdf');
      await fileStore.write(uri, await createImagePdf(await renderPages(html, layout), layout));
      return uri;
    },
  };
}
