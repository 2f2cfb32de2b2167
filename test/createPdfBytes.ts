import { PDFDocument } from '@cantoo/pdf-lib';

interface PdfOptions {
  pageCount?: number;
  /** Encrypts the file. The empty string restricts editing without asking for a password. */
  userPassword?: string;
}

export async function createPdfBytes({ pageCount = 1, userPassword }: PdfOptions = {}) {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    document.addPage([612, 792]).drawText(`Page ${pageNumber}`, { x: 72, y: 700 });
  }
  if (userPassword !== undefined) document.encrypt({ userPassword, ownerPassword: 'owner' });
  return document.save({ objectsPerTick: Infinity });
}
