import { BORDERLESS_LETTER_LAYOUT, type PageLayout } from '@/services/pdfPrinter';

/** The top and bottom margins hold the running header and the footer. */
export const REPORT_LAYOUT: PageLayout = {
  ...BORDERLESS_LETTER_LAYOUT,
  margins: { top: 62, right: 54, bottom: 62, left: 54 },
};

const { width, height, margins } = REPORT_LAYOUT;

/** The area inside the margins. PDF coordinates start at the bottom left corner. */
export const CONTENT_BOX = {
  left: margins.left,
  right: width - margins.right,
  top: height - margins.top,
  bottom: margins.bottom,
  width: width - margins.left - margins.right,
  height: height - margins.top - margins.bottom,
};
