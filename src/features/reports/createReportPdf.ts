import type { Dependencies } from '@/database/dependencies';
import type { PeriodReportSelection, ReportSelection } from '@/domain/report';

import { joinParts } from './documents/formatValues';
import type { OmittedAttachment } from './evidence/appendExhibits';
import { assemblePacket } from './evidence/assemblePacket';
import { loadPeriodReport } from './loadPeriodReport';
import { printPdf } from './pdf/printPdf';
import { stampFooters, stampHeaders } from './pdf/stampPages';
import type { AssembledReport, ReportStep, StepListener } from './reportAssembly';

export type ReportDependencies = Pick<
  Dependencies,
  'database' | 'fileStore' | 'imageEditor' | 'pdfPrinter'
>;

export interface ReportPdf {
  /** A temporary file. */
  uri: string;
  pageCount: number;
  byteCount: number;
  omitted: OmittedAttachment[];
}

interface ReportOptions {
  onStep?: StepListener;
  /** Stops the work at the start of its next step. */
  signal?: AbortSignal;
}

async function assemblePeriodReport(
  dependencies: ReportDependencies,
  selection: PeriodReportSelection,
  onStep: StepListener,
): Promise<AssembledReport | null> {
  const document = await dependencies.database.read((session) =>
    loadPeriodReport(session, selection),
  );
  if (!document) return null;
  onStep({ name: 'printing' });
  return {
    pdf: await printPdf(dependencies, document.html),
    document,
    exhibitLabels: [],
    omitted: [],
  };
}

/** Resolves null, and prints nothing, when the selection holds no records. */
export async function createReportPdf(
  dependencies: ReportDependencies,
  selection: ReportSelection,
  { onStep, signal }: ReportOptions = {},
): Promise<ReportPdf | null> {
  function startStep(step: ReportStep) {
    if (signal?.aborted) throw new Error(`The report was aborted before step "${step.name}"`);
    onStep?.(step);
  }

  const report =
    selection.kind === 'appeal_evidence'
      ? await assemblePacket(dependencies, selection, startStep)
      : await assemblePeriodReport(dependencies, selection, startStep);
  if (!report) return null;

  const { pdf, document, exhibitLabels, omitted } = report;
  startStep({ name: 'numbering' });
  await stampHeaders(dependencies, pdf, document);
  await stampFooters(pdf, document, exhibitLabels);
  pdf.setTitle(joinParts([document.title, document.subject], ': '));
  pdf.setCreator('Onrecord');
  pdf.setLanguage('en-US');
  const bytes = await pdf.save();

  // The name has no patient, because share targets show it, and no character that a URI encodes.
  const fileName = `${document.title.replaceAll(' ', '-')}-${document.preparedOn}.pdf`;
  const { fileStore } = dependencies;
  const uri = fileStore.createTemporaryUri(fileName);
  try {
    await fileStore.write(uri, bytes);
  } catch (error) {
    await fileStore.remove(uri);
    throw error;
  }
  return { uri, pageCount: pdf.getPageCount(), byteCount: bytes.length, omitted };
}
