import type { Dependencies } from '@/database/dependencies';
import type { EvidenceSelection } from '@/domain/report';
import { loadPdfLibrary } from '@/features/pdf/loadPdfLibrary';
import { strings } from '@/i18n';

import { printPdf } from '../pdf/printPdf';
import type { AssembledReport, StepListener } from '../reportAssembly';
import { appendExhibits, type Exhibit } from './appendExhibits';
import { loadEvidenceSource } from './loadEvidenceSource';
import { countExhibitBytes, MAX_PACKET_BYTES, PacketTooLargeError } from './packetSize';
import { renderEvidence } from './renderEvidence';

function listPageLabels({ number, pageCount }: Exhibit): string[] {
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    strings.reports.printed.evidence.exhibitPage(number, pageIndex + 1, pageCount),
  );
}

/** Throws `PacketTooLargeError`, before it reads a file, when the exhibits are over the limit. */
export async function assemblePacket(
  dependencies: Pick<Dependencies, 'database' | 'fileStore' | 'imageEditor' | 'pdfPrinter'>,
  selection: EvidenceSelection,
  onStep: StepListener,
): Promise<AssembledReport> {
  const source = await dependencies.database.read((session) =>
    loadEvidenceSource(session, selection.requestId),
  );
  const attachments = source.attachments.filter(({ id }) => selection.attachmentIds.includes(id));
  const byteCount = countExhibitBytes(attachments);
  if (byteCount > MAX_PACKET_BYTES) throw new PacketTooLargeError(byteCount);

  const { PDFDocument } = loadPdfLibrary();
  const pdf = await PDFDocument.create();
  const index = await appendExhibits(dependencies, pdf, attachments, (attachmentIndex) =>
    onStep({ name: 'exhibit', number: attachmentIndex + 1, count: attachments.length }),
  );

  // The index needs the page count of the pages that contain it, so they are printed twice. Its
  // page column has a fixed width, which keeps the count the same the second time.
  onStep({ name: 'printing' });
  let document = renderEvidence(source, selection, index, 1);
  let frontMatter = await printPdf(dependencies, document.html);
  if (index.exhibits.length > 0) {
    document = renderEvidence(source, selection, index, frontMatter.getPageCount() + 1);
    frontMatter = await printPdf(dependencies, document.html);
  }

  const frontPages = await pdf.copyPages(frontMatter, frontMatter.getPageIndices());
  frontPages.forEach((page, pageIndex) => pdf.insertPage(pageIndex, page));
  return {
    pdf,
    document,
    exhibitLabels: index.exhibits.flatMap(listPageLabels),
    omitted: index.omitted,
  };
}
