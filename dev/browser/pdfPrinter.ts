import type { FileStore } from '@/services/fileStore';

import { createFakePdfPrinter, type FakePdfPrinter } from '../pdfPrinter.fake';
import { rasterizeHtml } from './rasterizeHtml';

/** A page cannot print to a file, so each page of the PDF is a picture of the HTML. */
export function createBrowserPdfPrinter(fileStore: FileStore): FakePdfPrinter {
  return createFakePdfPrinter(fileStore, rasterizeHtml);
}
