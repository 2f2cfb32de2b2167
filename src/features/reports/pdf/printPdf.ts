import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Dependencies } from '@/database/dependencies';
import { parsePdf } from '@/features/pdf/parsePdf';

import { REPORT_LAYOUT } from './reportLayout';

export type PrintDependencies = Pick<Dependencies, 'pdfPrinter' | 'fileStore'>;

/** Prints `html` on report pages and opens the result. Leaves no file behind. */
export async function printPdf(
  { pdfPrinter, fileStore }: PrintDependencies,
  html: string,
): Promise<PDFDocument> {
  const uri = await pdfPrinter.printHtml(html, REPORT_LAYOUT);
  try {
    const document = await parsePdf(await fileStore.readBytes(uri));
    if (!document) throw new Error(`The printed file "${uri}" is not a readable PDF`);
    return document;
  } finally {
    await fileStore.remove(uri);
  }
}
