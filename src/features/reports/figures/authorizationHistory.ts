import type { ReportRequest } from '@/database/reportRecords';
import { addCalendarDays, type CalendarDate, countDaysBetween } from '@/domain/calendarDate';
import { groupBy } from '@/domain/groupBy';
import { overlapsPeriod } from '@/domain/report';
import { hasApprovalPeriod, isApprovalStatus } from '@/domain/requestStatus';

import type { ReportContext } from './reportContext';
import {
  countDaysToDecision,
  getMedianDaysToDecision,
  getOutcome,
  getRequestDate,
} from './requestFacts';
import { countMatches, sortByDate } from './statistics';

/** The days between an approval and its renewal. `dayCount` is 0 when they meet or overlap. */
export interface RenewalGap {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  dayCount: number;
  /** No later approval exists, so the gap runs through today. */
  isOpen: boolean;
}

export interface HistoryEntry {
  request: ReportRequest;
  daysToDecision: number | null;
  previousRequest: ReportRequest | null;
  /** Null when there is no earlier approval or the dates cannot tell. */
  gap: RenewalGap | null;
}

/** The approval that follows `previous` need not be its renewal: a new attempt may have won it. */
function findNextApproval(
  previous: ReportRequest,
  lastDay: CalendarDate,
  requests: ReportRequest[],
) {
  const laterApprovals = requests.filter(
    ({ status, previousRequestId, approvedFrom, approvedUntil }) =>
      hasApprovalPeriod(status) &&
      (previousRequestId === previous.id || (approvedUntil ?? approvedFrom ?? '') > lastDay),
  );
  return sortByDate(laterApprovals, ({ approvedFrom }) => approvedFrom ?? '')[0];
}

/** `treatmentRequests` are all requests of the renewal's treatment. */
function findGapAfter(
  previous: ReportRequest,
  treatmentRequests: ReportRequest[],
  today: CalendarDate,
): RenewalGap | null {
  if (!previous.approvedUntil || !hasApprovalPeriod(previous.status)) return null;
  const firstDate = addCalendarDays(previous.approvedUntil, 1);
  const nextApproval = findNextApproval(previous, previous.approvedUntil, treatmentRequests);

  if (nextApproval) {
    if (!nextApproval.approvedFrom) return null;
    const dayCount = Math.max(0, countDaysBetween(firstDate, nextApproval.approvedFrom));
    const lastDate = addCalendarDays(nextApproval.approvedFrom, -1);
    return { firstDate, lastDate, dayCount, isOpen: false };
  }
  if (firstDate > today) return null;
  const dayCount = countDaysBetween(firstDate, today) + 1;
  return { firstDate, lastDate: today, dayCount, isOpen: true };
}

/** Of several attempts at one renewal, only one reports the gap, so that its days count once. */
function findReportingRenewal(attempts: ReportRequest[]) {
  return (
    attempts.find(({ status }) => hasApprovalPeriod(status)) ??
    attempts.findLast(({ status }) => status !== 'withdrawn')
  );
}

/** `allRequests` includes those outside the period, because a renewal refers back to them. */
export function computeAuthorizationHistory(
  allRequests: ReportRequest[],
  { period, today, timeZone }: ReportContext,
) {
  const requestsById = new Map(allRequests.map((request) => [request.id, request]));
  const requestsByTreatmentId = groupBy(allRequests, ({ treatmentId }) => treatmentId);
  const renewalsByPreviousId = groupBy(allRequests, ({ previousRequestId }) => previousRequestId);
  const requests = allRequests.filter((request) =>
    overlapsPeriod(period, getRequestDate(request, timeZone)),
  );

  const entries = requests.map((request): HistoryEntry => {
    const previousRequest = requestsById.get(request.previousRequestId ?? '') ?? null;
    const attempts = renewalsByPreviousId.get(request.previousRequestId) ?? [];
    const treatmentRequests = requestsByTreatmentId.get(request.treatmentId) ?? [];
    const gap =
      previousRequest && findReportingRenewal(attempts) === request
        ? findGapAfter(previousRequest, treatmentRequests, today)
        : null;
    return { request, daysToDecision: countDaysToDecision(request), previousRequest, gap };
  });

  return {
    entries,
    approvedCount: countMatches(requests, (request) => isApprovalStatus(getOutcome(request))),
    deniedCount: countMatches(requests, (request) => request.status === 'denied'),
    medianDaysToDecision: getMedianDaysToDecision(requests),
    gapDayCount: entries.reduce((total, { gap }) => total + (gap?.dayCount ?? 0), 0),
  };
}

export type AuthorizationHistory = ReturnType<typeof computeAuthorizationHistory>;
