import type { ReportRequest } from '@/database/reportRecords';
import { type CalendarDate, countDaysBetween, getCalendarDate } from '@/domain/calendarDate';
import type { Case } from '@/domain/case';
import { isDecisionStatus, type RecordedStatus, removeExpiry } from '@/domain/requestStatus';

import { getMedian } from './statistics';

/** The date that puts a request in a period. */
export function getRequestDate(request: ReportRequest, timeZone: string): CalendarDate {
  return request.submittedOn ?? getCalendarDate(request.createdAt, timeZone);
}

/** Counts from submission to the first approval or denial. Null without both dates. */
export function countDaysToDecision({ submittedOn, statusChanges, denials }: ReportRequest) {
  const [firstDecisionDate] = [
    ...statusChanges
      .filter(({ status }) => isDecisionStatus(status))
      .map((change) => change.changedOn),
    ...denials.map((denial) => denial.decidedOn),
  ].sort();
  if (!submittedOn || !firstDecisionDate || firstDecisionDate < submittedOn) return null;
  return countDaysBetween(submittedOn, firstDecisionDate);
}

export function getMedianDaysToDecision(requests: ReportRequest[]): number | null {
  return getMedian(requests.flatMap((request) => countDaysToDecision(request) ?? []));
}

/** The status before expiry: an approval that has since ended still counts as an approval. */
export function getOutcome({ status, statusChanges }: ReportRequest): RecordedStatus {
  return removeExpiry(status, statusChanges);
}

/** A decided case was filed even if the date was not recorded. A future date is only a plan. */
export function isFiled({ filedOn, outcome }: Case, today: CalendarDate): boolean {
  return outcome === 'won' || outcome === 'lost' || (filedOn !== null && filedOn <= today);
}
