import type { ReportDenial, ReportRequest } from '@/database/reportRecords';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Case } from '@/domain/case';
import { isCurrentWin } from '@/domain/caseNextStep';
import type { Denial } from '@/domain/denial';
import { overlapsPeriod, type ReportPeriod } from '@/domain/report';

import type { ReportContext } from './reportContext';
import { isFiled } from './requestFacts';
import {
  countMatches,
  groupByMonth,
  listMonthStarts,
  rankByName,
  rankGroups,
  sortByDate,
  toMonthIndex,
} from './statistics';

export type DenialResult =
  'overturned' | 'approved_later' | 'appeal_open' | 'upheld' | 'appeal_withdrawn' | 'not_appealed';

export interface DenialEntry {
  denial: Denial;
  request: ReportRequest;
  isAppealed: boolean;
  result: DenialResult;
}

const MAX_SHORT_PERIOD_MONTHS = 24;

function getDenialResult(
  denial: ReportDenial,
  request: ReportRequest,
  appeals: Case[],
): DenialResult {
  const outcomes = new Set(appeals.map((appeal) => appeal.outcome));
  if (outcomes.has('won')) return 'overturned';
  // The next level of an appeal can be linked to a later denial.
  const isLaterAppealWon = request.cases.some(
    (record) => record.type === 'appeal' && isCurrentWin(record, denial),
  );
  if (denial.isApprovedLater && !isLaterAppealWon) return 'approved_later';
  if (outcomes.has('open')) return 'appeal_open';
  if (outcomes.has('lost')) return 'upheld';
  return outcomes.has('withdrawn') ? 'appeal_withdrawn' : 'not_appealed';
}

function createEntry(
  denial: ReportDenial,
  request: ReportRequest,
  today: CalendarDate,
): DenialEntry {
  const appeals = request.cases.filter(
    (record) => record.appealedDenialId === denial.id && isFiled(record, today),
  );
  const result = getDenialResult(denial, request, appeals);
  return { denial, request, isAppealed: appeals.length > 0, result };
}

export function countDenialResults(entries: DenialEntry[]) {
  return {
    denialCount: entries.length,
    appealedCount: countMatches(entries, (entry) => entry.isAppealed),
    overturnedCount: countMatches(entries, (entry) => entry.result === 'overturned'),
    approvedLaterCount: countMatches(entries, (entry) => entry.result === 'approved_later'),
  };
}

/** Returns the months of a short period, and otherwise whole years, like the table below them. */
function listChartMonths(
  sortedDates: CalendarDate[],
  { start, end }: ReportPeriod,
): CalendarDate[] {
  if (start && end && toMonthIndex(end) - toMonthIndex(start) < MAX_SHORT_PERIOD_MONTHS) {
    return listMonthStarts(start, end);
  }
  const [firstYear, lastYear] = [sortedDates[0]?.slice(0, 4), sortedDates.at(-1)?.slice(0, 4)];
  return firstYear && lastYear ? listMonthStarts(`${firstYear}-01-01`, `${lastYear}-12-31`) : [];
}

export function computeDenialPattern(requests: ReportRequest[], { period, today }: ReportContext) {
  const getDecisionDate = (entry: DenialEntry) => entry.denial.decidedOn;
  const entries = sortByDate(
    requests.flatMap((request) =>
      request.denials
        .filter((denial) => overlapsPeriod(period, denial.decidedOn))
        .map((denial) => createEntry(denial, request, today)),
    ),
    getDecisionDate,
  );
  const monthStarts = listChartMonths(entries.map(getDecisionDate), period);

  return {
    entries,
    byReason: rankGroups(entries, (entry) => entry.denial.reasonCategory),
    /** The key is empty for requests without an insurer. */
    byInsurer: rankByName(entries, (entry) => entry.request.insurer ?? ''),
    byMonth: groupByMonth(entries, getDecisionDate, monthStarts),
  };
}

export type DenialPattern = ReturnType<typeof computeDenialPattern>;
