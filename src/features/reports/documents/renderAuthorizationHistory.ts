import { groupBy } from '@/domain/groupBy';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';

import type {
  AuthorizationHistory,
  HistoryEntry,
  RenewalGap,
} from '../figures/authorizationHistory';
import {
  EMPTY_CELL,
  renderFacts,
  renderFigures,
  renderIdentifier,
  renderSection,
  renderUnbroken,
} from '../html/blocks';
import { type Content, markup, type Markup } from '../html/markup';
import { renderTable } from '../html/table';
import {
  formatApprovalPeriod,
  formatDateCell,
  joinParts,
  listReferenceFacts,
  renderTreatmentCell,
} from './formatValues';
import { listStatusEvents } from './requestEvents';

const text = strings.reports.printed;
const { fields, history } = text;

type NumberedEntry = HistoryEntry & { number: number };

function formatGap({ firstDate, lastDate, dayCount, isOpen }: RenewalGap): string {
  if (dayCount === 0) return history.noGap;
  const days = text.days(dayCount);
  return isOpen
    ? history.openGap(days, formatDate(firstDate))
    : history.closedGap(days, text.between(formatDate(firstDate), formatDate(lastDate)));
}

function renderOverview(entries: NumberedEntry[]): Markup {
  return renderTable(
    [
      { heading: history.number, width: 6 },
      { heading: fields.treatment },
      { heading: fields.insurer, width: 21 },
      { heading: fields.submitted, width: 15 },
      { heading: fields.status, width: 18 },
      { heading: fields.daysToDecision, width: 10, isNumeric: true },
    ],
    entries.map(({ number, request, daysToDecision }) => ({
      cells: [
        number,
        renderTreatmentCell(request.treatment),
        request.insurer ?? EMPTY_CELL,
        formatDateCell(request.submittedOn),
        strings.labels.requestStatus[request.status],
        daysToDecision ?? EMPTY_CELL,
      ],
    })),
  );
}

function renderEntry({
  number,
  request,
  daysToDecision,
  previousRequest,
  gap,
}: NumberedEntry): Markup {
  const statusChanges = listStatusEvents(request).map(
    ({ date, title, detail }) =>
      markup`<div class="dated"><span>${formatDate(date)}</span>${joinParts([title, detail ?? null], ': ')}</div>`,
  );
  const previousEnd = previousRequest?.approvedUntil ?? null;
  return markup`<h3>${history.requestHeading(number, request.insurer)}</h3>${renderFacts([
    [fields.status, strings.labels.requestStatus[request.status]],
    [history.statusChanges, statusChanges],
    [fields.daysToDecision, daysToDecision],
    [fields.approvalPeriod, formatApprovalPeriod(request)],
    [history.renews, previousEnd && history.previousApproval(formatDate(previousEnd))],
    [history.gap, gap && formatGap(gap)],
    [fields.memberId, request.memberId && renderIdentifier(request.memberId)],
    ...listReferenceFacts(request.references),
    ...listReferenceFacts(request.cases.flatMap((record) => record.references)),
  ])}`;
}

function renderTreatments(entries: NumberedEntry[]): Content {
  return [...groupBy(entries, (entry) => entry.request.treatment)].map(([treatment, group]) => {
    const heading = markup`<h2>${joinDetails(treatment.name, treatment.patientName)}</h2>`;
    return group.map((entry, index) =>
      renderUnbroken([index === 0 && heading, renderEntry(entry)]),
    );
  });
}

export function renderAuthorizationHistory(figures: AuthorizationHistory): Content {
  const entries = figures.entries.map((entry, index) => ({ ...entry, number: index + 1 }));
  return [
    renderFigures([
      [fields.requests, entries.length],
      [history.approved, figures.approvedCount],
      [history.denied, figures.deniedCount],
      [fields.medianDaysToDecision, figures.medianDaysToDecision ?? EMPTY_CELL],
      [history.gapDays, figures.gapDayCount],
    ]),
    renderSection(history.overview, renderOverview(entries)),
    renderTreatments(entries),
  ];
}
