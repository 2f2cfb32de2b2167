import type { CalendarDate } from '@/domain/calendarDate';
import type { PeriodReportSelection } from '@/domain/report';
import type { Treatment } from '@/domain/treatment';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';

import { renderNote } from '../html/blocks';
import { type Content, markup, type Markup } from '../html/markup';
import { renderPage } from '../html/renderPage';
import { formatDateRange, joinParts } from './formatValues';
import type { ReportDocument } from './reportDocument';

interface PeriodDocumentParts {
  selection: PeriodReportSelection;
  /** The treatment of each record in the report. */
  treatments: Treatment[];
  basis: string;
  body: Content;
  today: CalendarDate;
}

const text = strings.reports.printed;
const MAX_PATIENT_NAME_COUNT = 4;

/** Returns null when no treatment names its patient. */
function formatPatients(treatments: Treatment[]): string | null {
  const patientNames = new Set(treatments.map((treatment) => treatment.patientName));
  const listedNames = [...patientNames]
    .flatMap((name) => name ?? [])
    .sort()
    .slice(0, MAX_PATIENT_NAME_COUNT);
  if (listedNames.length === 0) return null;
  const names = listedNames.join(', ');
  return listedNames.length < patientNames.size ? text.andOthers(names) : names;
}

function renderCaptionCell(label: string, value: string, width: number): Markup {
  return markup`<td style="width: ${width}%"><span class="label">${label}</span>${value}</td>`;
}

export function renderPeriodDocument({
  selection,
  treatments,
  basis,
  body,
  today,
}: PeriodDocumentParts): ReportDocument {
  const title = strings.reports.titles[selection.kind];
  const period = formatDateRange(selection.period.start, selection.period.end) ?? text.allDates;
  const patients = formatPatients(treatments);
  const hasOneTreatment = new Set(treatments.map(({ id }) => id)).size === 1;
  const treatmentName = hasOneTreatment ? (treatments[0]?.name ?? null) : null;

  const caption = markup`<table class="caption"><tr>
    ${renderCaptionCell(text.fields.patient, patients ?? text.notRecorded, 28)}
    ${renderCaptionCell(text.fields.treatment, treatmentName ?? text.allTreatments, 27)}
    ${renderCaptionCell(text.fields.period, period, 30)}
    ${renderCaptionCell(text.fields.prepared, formatDate(today), 15)}
  </tr></table>`;

  return {
    title,
    subject: joinParts([patients, treatmentName], ', '),
    period,
    preparedOn: today,
    html: renderPage([markup`<h1>${title}</h1>`, caption, renderNote(basis), body]),
  };
}
