import type { PDFDocument } from '@cantoo/pdf-lib';

import type { ReportDocument } from './documents/reportDocument';
import type { OmittedAttachment } from './evidence/appendExhibits';

export type ReportStep =
  { name: 'exhibit'; number: number; count: number } | { name: 'printing' } | { name: 'numbering' };

/** Called as each step starts. Throwing stops the work. */
export type StepListener = (step: ReportStep) => void;

/** All the pages of a report, before they get their headers and footers. */
export interface AssembledReport {
  pdf: PDFDocument;
  document: ReportDocument;
  exhibitLabels: string[];
  omitted: OmittedAttachment[];
}
