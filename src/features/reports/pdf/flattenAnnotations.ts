import type { PDFDict, PDFOperator, PDFPage, PDFStream } from '@cantoo/pdf-lib';

import { loadPdfLibrary } from '@/features/pdf/loadPdfLibrary';

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

function readNumbers(dictionary: PDFDict, key: string): number[] | undefined {
  const { PDFArray, PDFName, PDFNumber } = loadPdfLibrary();
  const array = dictionary.lookup(PDFName.of(key));
  if (!(array instanceof PDFArray)) return undefined;
  return array.asArray().map((_, index) => array.lookup(index, PDFNumber).asNumber());
}

/** Returns the upright bounding box of `rectangle` after `matrix` is applied to it. */
function getBounds(rectangle: number[] = [], matrix = IDENTITY_MATRIX) {
  const [left = 0, bottom = 0, right = 0, top = 0] = rectangle;
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = matrix;
  const corners = [left, right].flatMap((x) => [bottom, top].map((y) => ({ x, y })));
  const xValues = corners.map(({ x, y }) => a * x + c * y + e);
  const yValues = corners.map(({ x, y }) => b * x + d * y + f);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function findVisibleAppearance(annotation: PDFDict): PDFStream | null {
  const { AnnotationFlags, PDFDict, PDFName, PDFNumber, PDFStream } = loadPdfLibrary();
  const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
  if (flags & (AnnotationFlags.Hidden | AnnotationFlags.NoView)) return null;

  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.lookup(PDFName.of('N'));
  // A check box has one appearance for each state, and `AS` names the current state.
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  const appearance = normal instanceof PDFDict && state ? normal.lookup(state) : normal;
  return appearance instanceof PDFStream ? appearance : null;
}

/** Fits the appearance to the annotation's rectangle, as ISO 32000-1 section 12.5.5 specifies. */
function drawAnnotation(page: PDFPage, annotation: PDFDict): PDFOperator[] {
  const { drawObject, PDFName, popGraphicsState, pushGraphicsState, scale, translate } =
    loadPdfLibrary();
  const appearance = findVisibleAppearance(annotation);
  if (!appearance) return [];
  const target = getBounds(readNumbers(annotation, 'Rect'));
  const source = getBounds(
    readNumbers(appearance.dict, 'BBox'),
    readNumbers(appearance.dict, 'Matrix'),
  );
  if (source.width === 0 || source.height === 0) return [];

  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  return [
    pushGraphicsState(),
    translate(target.x, target.y),
    scale(target.width / source.width, target.height / source.height),
    translate(-source.x, -source.y),
    drawObject(page.node.newXObject('Annotation', page.doc.context.register(appearance))),
    popGraphicsState(),
  ];
}

/**
 * Draws form fields, signatures and highlights into the content of `page`, because embedding a
 * page drops its annotations.
 */
export function flattenAnnotations(page: PDFPage): void {
  const { PDFDict, PDFName } = loadPdfLibrary();
  const operators = (page.node.Annots()?.asArray() ?? []).flatMap((reference) => {
    const annotation = page.doc.context.lookup(reference);
    return annotation instanceof PDFDict ? drawAnnotation(page, annotation) : [];
  });
  // This also gives a blank page the content stream that embedding requires.
  page.pushOperators(...operators);
  page.node.delete(PDFName.of('Annots'));
}
