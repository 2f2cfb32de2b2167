// Reads a PDF from stdin and prints the text items of each page as JSON.
import { readFileSync } from 'node:fs';

import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const data = new Uint8Array(readFileSync(0));
const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
const pages = [];

for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  pages.push(
    items.map(({ str, hasEOL, transform: [cosine, sine] }) => ({
      text: hasEOL ? `${str}\n` : str,
      rotation: (360 + page.rotate - Math.round((Math.atan2(sine, cosine) * 180) / Math.PI)) % 360,
    })),
  );
}

process.stdout.write(JSON.stringify(pages));
