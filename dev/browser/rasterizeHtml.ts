import type { PageLayout } from '@/services/pdfPrinter';

import { createCanvasContext } from './canvas';

const CSS_PIXELS_PER_POINT = 96 / 72;
const CANVAS_PIXELS_PER_POINT = 2;

async function loadFrame(html: string, width: number, height: number): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.style.cssText = `position: fixed; visibility: hidden; border: 0; width: ${width}px; height: ${height}px`;
  frame.srcdoc = html;
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await loaded;
  return frame;
}

/** Columns break where pages would, so the body is laid out as one column for each page. */
function paginateBody(body: HTMLElement, width: number, height: number): number {
  body.style.cssText = `margin: 0; width: ${width}px; height: ${height}px; column-width: ${width}px; column-gap: 0; column-fill: auto`;
  for (const element of body.querySelectorAll<HTMLElement>('*')) {
    const { breakBefore, breakAfter } = getComputedStyle(element);
    if (breakBefore === 'page') element.style.breakBefore = 'column';
    if (breakAfter === 'page') element.style.breakAfter = 'column';
  }
  return Math.max(1, Math.round(body.scrollWidth / width));
}

async function captureViewport(source: Document, width: number, height: number) {
  const content = new XMLSerializer().serializeToString(source.documentElement);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${content}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

function drawPage(content: HTMLImageElement, { width, height, margins }: PageLayout): string {
  const context = createCanvasContext({
    width: width * CANVAS_PIXELS_PER_POINT,
    height: height * CANVAS_PIXELS_PER_POINT,
  });
  context.scale(CANVAS_PIXELS_PER_POINT, CANVAS_PIXELS_PER_POINT);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(
    content,
    margins.left,
    margins.top,
    content.width / CSS_PIXELS_PER_POINT,
    content.height / CSS_PIXELS_PER_POINT,
  );
  return context.canvas.toDataURL('image/jpeg', 0.85);
}

/** Resolves with one JPEG data URI for each printed page of `html`. */
export async function rasterizeHtml(html: string, layout: PageLayout): Promise<string[]> {
  const { top, right, bottom, left } = layout.margins;
  const width = Math.round((layout.width - left - right) * CSS_PIXELS_PER_POINT);
  const height = Math.round((layout.height - top - bottom) * CSS_PIXELS_PER_POINT);
  const frame = await loadFrame(html, width, height);
  try {
    const source = frame.contentDocument;
    if (!source) throw new Error('The print frame has no document');
    const pageCount = paginateBody(source.body, width, height);
    const pages: string[] = [];
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      source.body.style.marginLeft = `${-pageIndex * width}px`;
      pages.push(drawPage(await captureViewport(source, width, height), layout));
    }
    return pages;
  } finally {
    frame.remove();
  }
}
