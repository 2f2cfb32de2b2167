import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import {
  appendPageRule,
  BORDERLESS_LETTER_LAYOUT,
  type PageLayout,
  type PdfPrinter,
} from '@/services/pdfPrinter';

export const PRINT_TIMEOUT_MS = 120_000;

// iOS reads margins from the option and Android from CSS; setting both doubles them on iOS.
function buildPrintOptions(html: string, layout: PageLayout): FilePrintOptions {
  const { width, height, margins } = layout;
  return Platform.OS === 'ios'
    ? { html, width, height, margins }
    : { html: appendPageRule(html, layout), width, height, textZoom: 100 };
}

export function createPdfPrinter(): PdfPrinter {
  return {
    printHtml(html, layout = BORDERLESS_LETTER_LAYOUT) {
      return new Promise((resolve, reject) => {
        // expo-print never settles when the system terminates its web view process.
        const timer = setTimeout(
          () => reject(new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`)),
          PRINT_TIMEOUT_MS,
        );
        printToFileAsync(buildPrintOptions(html, layout))
          .then((result) => resolve(result.uri))
          .catch(reject)
          .finally(() => clearTimeout(timer));
      });
    },
  };
}
