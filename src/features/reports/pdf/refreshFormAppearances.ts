import type { PDFDocument, PDFField, PDFFont } from '@cantoo/pdf-lib';

import { loadPdfLibrary } from '@/features/pdf/loadPdfLibrary';

/** A shorter field would clip text of a usual font size. */
const MIN_FIELD_HEIGHT = 15;

function readTypedValue(field: PDFField): string {
  const { PDFDropdown, PDFOptionList, PDFTextField } = loadPdfLibrary();
  if (field instanceof PDFTextField) return field.getText() ?? '';
  const isChoice = field instanceof PDFDropdown || field instanceof PDFOptionList;
  return isChoice ? field.getSelected().join('') : '';
}

function canDrawText(font: PDFFont, text: string): boolean {
  const codePoints = new Set(font.getCharacterSet());
  return [...text.replace(/\s/g, '')].every((character) =>
    codePoints.has(character.codePointAt(0) ?? 0),
  );
}

function enlargeShortWidgets(field: PDFField): void {
  for (const widget of field.acroField.getWidgets()) {
    const { x, y, width, height } = widget.getRectangle();
    if (height >= MIN_FIELD_HEIGHT) continue;
    widget.setRectangle({
      x,
      y: y - (MIN_FIELD_HEIGHT - height) / 2,
      width,
      height: MIN_FIELD_HEIGHT,
    });
  }
}

/**
 * Draws the values of a filled form. Some programs store only the values and set
 * `NeedAppearances`, which leaves the drawing to the viewer.
 */
export function refreshFormAppearances(document: PDFDocument): void {
  const { PDFBool, PDFName } = loadPdfLibrary();
  const acroForm = document.catalog.getAcroForm();
  if (!acroForm) return;
  const isStale = acroForm.dict.lookup(PDFName.of('NeedAppearances')) === PDFBool.True;
  const form = document.getForm();
  const font = form.getDefaultFont();

  for (const field of form.getFields()) {
    try {
      const value = readTypedValue(field);
      const isRedrawable = isStale && value !== '' && canDrawText(font, value);
      if (isRedrawable) enlargeShortWidgets(field);
      if (isRedrawable || field.needsAppearancesUpdate()) field.defaultUpdateAppearances(font);
    } catch {
      // The library rejects rich text and malformed fields; they keep their stored appearance.
    }
  }
}
