/** Lengths are in PDF points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export const BORDERLESS_LETTER_LAYOUT: PageLayout = {
  width: 612,
  height: 792,
  margins: { top: 0, right: 0, bottom: 0, left: 0 },
};

export interface PdfPrinter {
  /**
   * Prints `html` and resolves with the URI of a temporary PDF file, which the caller removes.
   * `html` must embed its images as data URIs and have no `@page` rule: `layout` sets the page.
   * The default `layout` is US Letter without margins.
   */
  printHtml(html: string, layout?: PageLayout): Promise<string>;
}

/** For Chromium-based printers, which read the page layout from CSS. */
export function appendPageRule(html: string, { width, height, margins }: PageLayout): string {
  const margin = `${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt`;
  return `${html}<style>@page { size: ${width}pt ${height}pt; margin: ${margin}; }</style>`;
}
