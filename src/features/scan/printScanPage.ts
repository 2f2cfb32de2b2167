import { fitInside, rotateSize, type Size } from '@/domain/imageGeometry';
import type { Services } from '@/services/services';
import { BORDERLESS_LETTER_LAYOUT } from '@/services/pdfPrinter';

// An image that fills the page exactly can round up and move to a second page.
const IMAGE_SCALE = 0.985;
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

// Lengths are percentages of the page width, because the platforms scale CSS pixels differently.
function buildPageHtml(jpegBase64: string, imageSize: Size, pageSize: Size): string {
  const { width, height } = fitInside(imageSize, pageSize);
  const toPercent = (length: number) =>
    `${((100 * IMAGE_SCALE * length) / pageSize.width).toFixed(2)}%`;
  const topMargin = (pageSize.height - height) / 2;

  return `<!DOCTYPE html>
<html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>
  body { margin: 0; }
  img { display: block; margin: 0 auto; padding-top: ${toPercent(topMargin)}; width: ${toPercent(width)}; }
</style></head>
<body><img alt="" src="data:image/jpeg;base64,${jpegBase64}"></body></html>`;
}

/** Prints a JPEG centered on a US Letter page of its orientation. Resolves a temporary PDF's URI. */
export async function printScanPage(
  { fileStore, pdfPrinter }: Pick<Services, 'fileStore' | 'pdfPrinter'>,
  imageUri: string,
  imageSize: Size,
): Promise<string> {
  const pageSize = rotateSize(
    BORDERLESS_LETTER_LAYOUT,
    imageSize.width > imageSize.height ? 90 : 0,
  );
  const html = buildPageHtml(await fileStore.readBase64(imageUri), imageSize, pageSize);
  return pdfPrinter.printHtml(html, { ...BORDERLESS_LETTER_LAYOUT, ...pageSize });
}
