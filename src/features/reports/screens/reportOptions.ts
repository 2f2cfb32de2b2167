import * as z from 'zod';

import type { TreatmentSummary } from '@/database/treatments';
import type { CalendarDate } from '@/domain/calendarDate';
import { createDateOrderRule, optionalDateSchema } from '@/domain/fieldSchemas';
import {
  ALL_DATES,
  getYearPeriod,
  type PeriodReportKind,
  type ReportPeriod,
  type ReportScope,
} from '@/domain/report';
import { strings } from '@/i18n';
import type { Option } from '@/ui/SelectionSheet';

export const ALL_DATES_CHOICE = 'all';
export const DATE_RANGE_CHOICE = 'range';
export const EVERYONE_CHOICE = 'everyone';

/** Earlier years are reached through a date range. */
const MAX_YEAR_CHOICE_COUNT = 4;

const { options } = strings.reports;

export const dateRangeSchema = z
  .object({ start: optionalDateSchema, end: optionalDateSchema })
  .superRefine(createDateOrderRule('start', 'end'));

export function listPeriodOptions(
  kind: PeriodReportKind,
  firstYear: number | null,
  today: CalendarDate,
): Option<string>[] {
  const currentYear = Number(today.slice(0, 4));
  const yearCount = Math.max(1, currentYear - (firstYear ?? currentYear) + 1);
  const years = Array.from({ length: yearCount }, (_, offset) => String(currentYear - offset));
  const yearOptions = years.map((year) => ({ value: year, label: year }));
  if (kind === 'annual_summary') return yearOptions;
  return [
    { value: ALL_DATES_CHOICE, label: options.allDates },
    ...yearOptions.slice(0, MAX_YEAR_CHOICE_COUNT),
    { value: DATE_RANGE_CHOICE, label: options.dateRange },
  ];
}

/** Returns null while a typed date range is invalid. */
export function resolvePeriod(choice: string, typedRange: unknown): ReportPeriod | null {
  if (choice === ALL_DATES_CHOICE) return ALL_DATES;
  if (choice === DATE_RANGE_CHOICE) return dateRangeSchema.safeParse(typedRange).data ?? null;
  return getYearPeriod(choice);
}

/** The value of a treatment's option is its id. People are listed only when there are several. */
export function listScopeOptions(
  treatments: TreatmentSummary[],
): (Option<string> & { scope: ReportScope })[] {
  const patientNames = [...new Set(treatments.map((treatment) => treatment.patientName))].sort();
  const patientOptions = patientNames.map((patientName) => ({
    value: `patient:${patientName ?? ''}`,
    label: patientName ?? options.withoutPatient,
    description: patientName && options.ofPatient,
    scope: { type: 'patient', patientName } as const,
  }));
  return [
    { value: EVERYONE_CHOICE, label: options.everyone, scope: { type: 'everyone' } },
    ...(patientOptions.length > 1 ? patientOptions : []),
    ...treatments.map(({ id, name, patientName }) => ({
      value: id,
      label: name,
      description: patientName,
      scope: { type: 'treatment', treatmentId: id } as const,
    })),
  ];
}
