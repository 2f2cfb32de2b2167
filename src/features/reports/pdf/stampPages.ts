import type { PDFDocument } from '@cantoo/pdf-lib';

import { loadPdfLibrary } from '@/features/pdf/loadPdfLibrary';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';

import type { ReportDocument } from '../documents/reportDocument';
import { markup } from '../html/markup';
import { renderPage } from '../html/renderPage';
import { type PrintDependencies, printPdf } from './printPdf';
import { CONTENT_BOX } from './reportLayout';

const HEADER_HEIGHT = 16;
const HEADER_BOTTOM = CONTENT_BOX.top + 12;
const FOOTER_BASELINE = 36;
const FOOTER_RULE = 48;
const FOOTER_FONT_SIZE = 8;

/**
 * Repeats the title, patient and period on top of every page after the first. The line is printed
 * once and embedded, because the PDF library's fonts cover only Western European letters.
 */
export async function stampHeaders(
  dependencies: PrintDependencies,
  pdf: PDFDocument,
  { title, subject, period }: ReportDocument,
): Promise<void> {
  const pages = pdf.getPages().slice(1);
  if (pages.length === 0) return;

  const line = markup`<div class="running-header"><span>${joinDetails(title, subject)}</span><span>${period}</span></div>`;
  const printedPage = (await printPdf(dependencies, renderPage(line))).getPage(0);
  const { left, right, top } = CONTENT_BOX;
  const header = await pdf.embedPage(printedPage, {
    left,
    right,
    top,
    bottom: top - HEADER_HEIGHT,
  });
  for (const page of pages) page.drawPage(header, { x: left, y: HEADER_BOTTOM });
}

/** Writes "Page n of m" on each page. `exhibitLabels` are the labels of the last pages. */
export async function stampFooters(
  pdf: PDFDocument,
  { preparedOn }: ReportDocument,
  exhibitLabels: string[],
): Promise<void> {
  const { grayscale, StandardFonts } = loadPdfLibrary();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const text = strings.reports.printed;
  const provenance = text.footer(formatDate(preparedOn));
  const pages = pdf.getPages();
  const { left, right } = CONTENT_BOX;
  const line = { y: FOOTER_BASELINE, size: FOOTER_FONT_SIZE };

  pages.forEach((page, pageIndex) => {
    page.drawLine({
      start: { x: left, y: FOOTER_RULE },
      end: { x: right, y: FOOTER_RULE },
      thickness: 0.5,
      color: grayscale(0.7),
    });

    const exhibitLabel = exhibitLabels[pageIndex - (pages.length - exhibitLabels.length)];
    if (exhibitLabel) page.drawText(exhibitLabel, { ...line, x: left, font: boldFont });
    else page.drawText(provenance, { ...line, x: left, font, color: grayscale(0.4) });

    const pageLabel = strings.ui.pagePosition(pageIndex + 1, pages.length);
    const x = right - font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE);
    page.drawText(pageLabel, { ...line, x, font });
  });
}
