import { format } from 'date-fns/format';

import { type CalendarDate, toLocalDate } from '@/domain/calendarDate';
import type { Case } from '@/domain/case';
import type { ReferenceNumber } from '@/domain/reference';
import type { ApprovalPeriod } from '@/domain/request';
import type { Treatment } from '@/domain/treatment';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';

import { EMPTY_CELL, type LabeledValue, renderDetail, renderIdentifier } from '../html/blocks';
import type { Content } from '../html/markup';

const text = strings.reports.printed;

export function formatDateCell(date: CalendarDate | null): string {
  return date ? formatDate(date) : EMPTY_CELL;
}

/** "Jan" */
export function formatMonthName(date: CalendarDate): string {
  return format(toLocalDate(date), 'MMM');
}

/** Returns null when both ends are open. */
export function formatDateRange(start: CalendarDate | null, end: CalendarDate | null) {
  if (start && start === end) return formatDate(start);
  if (start && end) return text.between(formatDate(start), formatDate(end));
  if (start) return text.from(formatDate(start));
  return end && text.through(formatDate(end));
}

export function formatApprovalPeriod({ approvedFrom, approvedUntil }: ApprovalPeriod) {
  return formatDateRange(approvedFrom, approvedUntil);
}

/** "Appeal (first level)" */
export function formatCaseName({ type, level }: Case): string {
  const { caseType, caseLevel } = strings.labels;
  return level ? `${caseType[type]} (${caseLevel[level].toLowerCase()})` : caseType[type];
}

/** "America/New York" */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

export function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function renderTreatmentCell({
  name,
  patientName,
}: Pick<Treatment, 'name' | 'patientName'>): Content {
  return [name, renderDetail(patientName)];
}

export function listReferenceFacts(references: ReferenceNumber[]): LabeledValue[] {
  return references.map(({ label, value }) => [label, renderIdentifier(value)]);
}
