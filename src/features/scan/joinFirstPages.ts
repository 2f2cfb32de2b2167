import { loadPdfLibrary } from '@/features/pdf/loadPdfLibrary';
import { parsePdf } from '@/features/pdf/parsePdf';
import type { FileStore } from '@/services/fileStore';

/** Joins the first page of each PDF. The rest is dropped, since iOS can print a blank second page. */
export async function joinFirstPages(
  fileStore: FileStore,
  pdfUris: readonly string[],
): Promise<Uint8Array> {
  const output = await loadPdfLibrary().PDFDocument.create({ updateMetadata: false });
  for (const uri of pdfUris) {
    const source = await parsePdf(await fileStore.readBytes(uri));
    if (!source) throw new Error(`The printed page at uri "${uri}" is not a readable PDF`);
    for (const page of await output.copyPages(source, [0])) output.addPage(page);
  }
  // A scan has a few objects per page, so yielding between them would only add timers.
  return output.save({ objectsPerTick: Infinity });
}
