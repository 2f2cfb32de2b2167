import { execFileSync } from 'node:child_process';

export interface PdfTextItem {
  text: string;
  /** Degrees clockwise, as the page is displayed. */
  rotation: number;
}

/** Returns the text items of each page. pdf.js is an ES module, which Jest cannot load itself. */
export function readPdfTextItems(bytes: Uint8Array): PdfTextItem[][] {
  const scriptPath = require.resolve('./printPdfTextItems.mjs');
  return JSON.parse(
    execFileSync(process.execPath, [scriptPath], { input: bytes, encoding: 'utf8' }),
  );
}

/** Returns the text of each page, with each run of white space as one space. */
export function readPdfPageTexts(bytes: Uint8Array): string[] {
  return readPdfTextItems(bytes).map((items) =>
    items
      .map(({ text }) => text)
      .join('')
      .replace(/\s+/g, ' '),
  );
}
