import type { PDFDocument } from '@cantoo/pdf-lib';

import { loadPdfLibrary } from './loadPdfLibrary';

/** Resolves null for a PDF that needs a password, cannot be parsed or has no pages. */
export async function parsePdf(bytes: Uint8Array): Promise<PDFDocument | null> {
  const { PDFDocument } = loadPdfLibrary();
  try {
    // The empty password opens files that only restrict editing or printing.
    const document = await PDFDocument.load(bytes, { password: '', updateMetadata: false });
    // A truncated file loads without an error, but with no pages.
    return document.getPageCount() > 0 ? document : null;
  } catch {
    return null;
  }
}

/** Resolves null where `parsePdf` does. */
export async function countPdfPages(bytes: Uint8Array): Promise<number | null> {
  const document = await parsePdf(bytes);
  return document?.getPageCount() ?? null;
}
