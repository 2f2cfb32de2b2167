import { chromium } from '@playwright/test';

import type { FileStore } from '@/services/fileStore';
import { appendPageRule, BORDERLESS_LETTER_LAYOUT, type PdfPrinter } from '@/services/pdfPrinter';

import { findChromium } from './findChromium';

export interface ChromiumPdfPrinter extends PdfPrinter {
  close(): Promise<void>;
}

/** Prints with the engine that Android's web view uses. */
export async function launchChromiumPdfPrinter(fileStore: FileStore): Promise<ChromiumPdfPrinter> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ offline: true });

  return {
    async printHtml(html, layout = BORDERLESS_LETTER_LAYOUT) {
      await page.setContent(appendPageRule(html, layout));
      const uri = fileStore.createTemporaryUri('print.pdf');
      await fileStore.write(uri, new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
      return uri;
    },
    close: () => browser.close(),
  };
}
