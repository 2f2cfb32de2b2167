import type { OpenDeadline } from '@/domain/deadline';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';

import type { YearSummary } from '../figures/annualSummary';
import { countDaysToDecision } from '../figures/requestFacts';
import {
  EMPTY_CELL,
  renderFigures,
  renderNote,
  renderSection,
  renderSideBySide,
  renderUnbroken,
} from '../html/blocks';
import { type Content, markup, type Markup } from '../html/markup';
import { renderTable } from '../html/table';
import { formatDateCell, renderTreatmentCell } from './formatValues';
import { renderCountTable, renderMonthChart } from './renderCounts';

const { fields, annual } = strings.reports.printed;
const { labels } = strings;

function renderSubsection(heading: string, itemCount: number, content: Markup): Markup {
  return markup`<section><h3>${heading}</h3>${itemCount > 0 ? content : renderNote(annual.none)}</section>`;
}

function renderRequests({ requests }: YearSummary): Markup {
  return renderTable(
    [
      { heading: fields.submitted, width: 15 },
      { heading: fields.treatment },
      { heading: fields.insurer, width: 22 },
      { heading: fields.status, width: 18 },
      { heading: fields.daysToDecision, width: 15, isNumeric: true },
    ],
    requests.map(({ record }) => ({
      cells: [
        formatDateCell(record.submittedOn),
        renderTreatmentCell(record.treatment),
        record.insurer ?? EMPTY_CELL,
        labels.requestStatus[record.status],
        countDaysToDecision(record) ?? EMPTY_CELL,
      ],
    })),
  );
}

function renderAppeals({ appeals }: YearSummary): Markup {
  return renderTable(
    [
      { heading: fields.filed, width: 15 },
      { heading: fields.treatment },
      { heading: annual.level, width: 22 },
      { heading: fields.outcome, width: 18 },
      { heading: fields.decided, width: 15, isNumeric: true },
    ],
    appeals.map(({ record, treatment }) => ({
      cells: [
        formatDateCell(record.filedOn),
        renderTreatmentCell(treatment),
        record.level ? labels.caseLevel[record.level] : EMPTY_CELL,
        labels.caseOutcome[record.outcome],
        formatDateCell(record.decidedOn),
      ],
    })),
  );
}

function renderYear(summary: YearSummary): Content {
  const { requests, appeals, contactCount } = summary;
  const outcomeTable = renderCountTable(
    { key: fields.outcome, count: fields.requests },
    summary.requestsByOutcome,
    (status) => labels.requestStatus[status],
  );
  const channelTable = renderCountTable(
    { key: fields.channel, count: fields.contacts },
    summary.contactsByChannel,
    (channel) => labels.channel[channel],
  );
  return [
    renderUnbroken([
      renderSection(
        annual.year(summary.year),
        renderFigures([
          [fields.requests, requests.length],
          [fields.denials, summary.denialCount],
          [annual.appeals, appeals.length],
          [fields.medianDaysToDecision, summary.medianDaysToDecision ?? EMPTY_CELL],
          [fields.contacts, contactCount],
        ]),
      ),
      renderSideBySide(
        renderSubsection(annual.outcomes, requests.length, outcomeTable),
        renderSubsection(annual.contactsByChannel, contactCount, channelTable),
      ),
    ]),
    contactCount > 0 &&
      renderUnbroken(
        renderSubsection(
          annual.contactsByMonth,
          contactCount,
          renderMonthChart(summary.contactsByMonth),
        ),
      ),
    requests.length > 0 &&
      renderSubsection(fields.requests, requests.length, renderRequests(summary)),
    appeals.length > 0 && renderSubsection(annual.appeals, appeals.length, renderAppeals(summary)),
  ];
}

function renderEndingApprovals(approvalEnds: OpenDeadline[]): Markup {
  if (approvalEnds.length === 0) {
    return renderSection(annual.endingApprovals, null, annual.noEndingApprovals);
  }
  const table = renderTable(
    [
      { heading: annual.lastDay, width: 15 },
      { heading: fields.treatment },
      { heading: annual.daysLeft, width: 15, isNumeric: true },
    ],
    approvalEnds.map(({ dueOn, treatmentName, patientName, daysLeft }) => ({
      cells: [
        formatDate(dueOn),
        renderTreatmentCell({ name: treatmentName, patientName }),
        daysLeft,
      ],
    })),
  );
  return renderSection(annual.endingApprovals, table, annual.endingApprovalsNote);
}

export function renderAnnualSummary(years: YearSummary[], approvalEnds: OpenDeadline[]): Content {
  return [years.map(renderYear), renderEndingApprovals(approvalEnds)];
}
