// Importing the worker module makes pdf.js run on the main thread, with no script to fetch.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { createCanvasContext } from './canvas';

const PAGE_WIDTH_PIXELS = 1100;

export interface PageImage {
  dataUri: string;
  aspectRatio: number;
}

export async function rasterizePdf(bytes: Uint8Array): Promise<PageImage[]> {
  // pdf.js detaches the buffer that it is given.
  const pdf = await getDocument({ data: bytes.slice(), verbosity: VerbosityLevel.ERRORS }).promise;
  try {
    const images: PageImage[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvasContext = createCanvasContext(viewport);
      await page.render({ canvasContext, viewport }).promise;
      images.push({
        dataUri: canvasContext.canvas.toDataURL('image/jpeg', 0.9),
        aspectRatio: viewport.width / viewport.height,
      });
    }
    return images;
  } finally {
    await pdf.destroy();
  }
}
