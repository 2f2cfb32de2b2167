import { groupBy } from '@/domain/groupBy';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';

import { countDenialResults, type DenialEntry, type DenialPattern } from '../figures/denialPattern';
import { type Group, groupByMonth, listMonthStarts } from '../figures/statistics';
import {
  EMPTY_CELL,
  renderDetail,
  renderFigures,
  renderSection,
  renderUnbroken,
} from '../html/blocks';
import { renderBar } from '../html/charts';
import type { Content, Markup } from '../html/markup';
import { renderTable } from '../html/table';
import { formatMonthName, renderTreatmentCell } from './formatValues';
import { renderMonthChart } from './renderCounts';

const text = strings.reports.printed;
const { fields, denialPattern } = text;

function listCounts(entries: DenialEntry[]): number[] {
  const { denialCount, appealedCount, overturnedCount } = countDenialResults(entries);
  return [denialCount, appealedCount, overturnedCount];
}

function renderBreakdown<Key>(
  heading: string,
  groups: Group<DenialEntry, Key>[],
  getLabel: (key: Key) => string,
): Markup {
  const maxCount = Math.max(...groups.map(({ items }) => items.length));
  const allEntries = groups.flatMap(({ items }) => items);
  return renderTable(
    [
      { heading, width: 30 },
      { heading: '' },
      { heading: fields.denials, width: 11, isNumeric: true },
      { heading: denialPattern.appealed, width: 12, isNumeric: true },
      { heading: denialPattern.overturned, width: 12, isNumeric: true },
    ],
    [
      ...groups.map(({ key, items }) => ({
        cells: [getLabel(key), renderBar(items.length / maxCount), ...listCounts(items)],
      })),
      { cells: [fields.total, null, ...listCounts(allEntries)], isTotal: true },
    ],
  );
}

/** One row for each year that has a denial, and one column for each month. */
function renderMonthTable(entries: DenialEntry[]): Markup {
  const listMonths = (year: string) => listMonthStarts(`${year}-01-01`, `${year}-12-31`);
  const getDecisionDate = (entry: DenialEntry) => entry.denial.decidedOn;
  const years = [...groupBy(entries, (entry) => getDecisionDate(entry).slice(0, 4))];
  return renderTable(
    [
      { heading: denialPattern.year, width: 8 },
      ...listMonths('2000').map((month) => ({ heading: formatMonthName(month), isNumeric: true })),
      { heading: fields.total, width: 8, isNumeric: true },
    ],
    years.map(([year, yearEntries]) => {
      const months = groupByMonth(yearEntries, getDecisionDate, listMonths(year));
      return {
        cells: [year, ...months.map(({ items }) => items.length || '–'), yearEntries.length],
      };
    }),
  );
}

function renderDenialList(entries: DenialEntry[]): Markup {
  return renderTable(
    [
      { heading: fields.decided, width: 15 },
      { heading: fields.treatment },
      { heading: fields.insurer, width: 19 },
      { heading: fields.reason, width: 25 },
      { heading: fields.result, width: 20 },
    ],
    entries.map(({ denial, request, result }) => ({
      cells: [
        formatDate(denial.decidedOn),
        renderTreatmentCell(request.treatment),
        request.insurer ?? EMPTY_CELL,
        [
          strings.labels.denialReason[denial.reasonCategory],
          renderDetail(denial.isPartial && denialPattern.partial),
        ],
        denialPattern.results[result],
      ],
    })),
  );
}

export function renderDenialPattern({
  entries,
  byReason,
  byInsurer,
  byMonth,
}: DenialPattern): Content {
  const totals = countDenialResults(entries);
  return [
    renderFigures([
      [fields.denials, totals.denialCount],
      [denialPattern.appealed, totals.appealedCount],
      [denialPattern.overturned, totals.overturnedCount],
      [denialPattern.approvedLater, totals.approvedLaterCount],
    ]),
    renderSection(
      denialPattern.byReason,
      renderBreakdown(fields.reason, byReason, (reason) => strings.labels.denialReason[reason]),
    ),
    renderSection(
      denialPattern.byInsurer,
      renderBreakdown(fields.insurer, byInsurer, (insurer) => insurer || text.notRecorded),
      denialPattern.byInsurerNote,
    ),
    renderUnbroken(
      renderSection(denialPattern.byMonth, [renderMonthChart(byMonth), renderMonthTable(entries)]),
    ),
    renderSection(denialPattern.list, renderDenialList(entries)),
  ];
}
