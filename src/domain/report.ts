import type { CalendarDate } from './calendarDate';

export const REPORT_KINDS = [
  'appeal_evidence',
  'authorization_history',
  'denial_pattern',
  'step_therapy',
  'communication_summary',
  'annual_summary',
] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** The reports that cover a period. Appeal evidence covers one request instead. */
export type PeriodReportKind = Exclude<ReportKind, 'appeal_evidence'>;

/** Both ends are included. A null end is open. */
export interface ReportPeriod {
  start: CalendarDate | null;
  end: CalendarDate | null;
}

export type ReportScope =
  | { type: 'everyone' }
  | { type: 'patient'; patientName: string | null }
  | { type: 'treatment'; treatmentId: string };

export interface PeriodReportSelection {
  kind: PeriodReportKind;
  period: ReportPeriod;
  scope: ReportScope;
}

export interface EvidenceSelection {
  kind: 'appeal_evidence';
  requestId: string;
  attachmentIds: string[];
  communicationIds: string[];
  includesNotes: boolean;
}

export type ReportSelection = PeriodReportSelection | EvidenceSelection;

export const ALL_DATES: ReportPeriod = { start: null, end: null };

export function isPeriodReportKind(value: unknown): value is PeriodReportKind {
  return value !== 'appeal_evidence' && REPORT_KINDS.some((kind) => kind === value);
}

export function getYearPeriod(year: string): ReportPeriod {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** True when any day from `firstDate` through `lastDate` is in `period`. */
export function overlapsPeriod(
  { start, end }: ReportPeriod,
  firstDate: CalendarDate,
  lastDate = firstDate,
): boolean {
  return (start === null || lastDate >= start) && (end === null || firstDate <= end);
}
