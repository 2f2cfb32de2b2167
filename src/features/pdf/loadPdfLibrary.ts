import type * as PdfLibrary from '@cantoo/pdf-lib';

/** Evaluates the library on first use, which keeps its cost out of the launch. */
export function loadPdfLibrary(): typeof PdfLibrary {
  return require('@cantoo/pdf-lib');
}
