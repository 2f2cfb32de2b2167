import type { ReportCase, ReportRequest } from '@/database/reportRecords';
import { type CalendarDate, countDaysBetween, getCalendarDate } from '@/domain/calendarDate';
import { overlapsPeriod } from '@/domain/report';

import type { ReportContext } from './reportContext';
import { sortByDate } from './statistics';

export interface Trial {
  record: ReportCase;
  request: ReportRequest;
  /** The first day of the trial, or the nearest recorded date when that is unknown. */
  firstDate: CalendarDate;
  /** Today for an ongoing trial. */
  lastDate: CalendarDate;
  /** Started, and either its end date is ahead or it has none and is still open. */
  isOngoing: boolean;
  /** Its start date is ahead. */
  isPlanned: boolean;
  /** Null unless the trial has started, and the end is known or the trial is ongoing. */
  dayCount: number | null;
}

function createTrial(record: ReportCase, request: ReportRequest, context: ReportContext): Trial {
  const { trialStart, trialEnd, outcome } = record;
  const { today, timeZone } = context;
  const hasStarted = trialStart !== null && trialStart <= today;
  const isOngoing = hasStarted && (trialEnd ? trialEnd > today : outcome === 'open');
  const endDate = isOngoing ? today : trialEnd;
  const firstDate = trialStart ?? trialEnd ?? getCalendarDate(record.createdAt, timeZone);
  const isPlanned = trialStart !== null && !hasStarted;
  const dayCount = hasStarted && endDate ? countDaysBetween(trialStart, endDate) : null;
  return {
    record,
    request,
    firstDate,
    lastDate: endDate ?? firstDate,
    isOngoing,
    isPlanned,
    dayCount,
  };
}

/** Returns the step therapy trials that overlap the period, earliest first. */
export function listTrials(requests: ReportRequest[], context: ReportContext): Trial[] {
  const trials = requests
    .flatMap((request) =>
      request.cases
        .filter((record) => record.type === 'step_therapy')
        .map((record) => createTrial(record, request, context)),
    )
    .filter((trial) => overlapsPeriod(context.period, trial.firstDate, trial.lastDate));
  return sortByDate(trials, (trial) => trial.firstDate);
}
