import type { ReportRequest } from '@/database/reportRecords';
import { addCalendarDays, type CalendarDate, countDaysBetween } from '@/domain/calendarDate';
import { groupBy } from '@/domain/groupBy';
import { overlapsPeriod } from '@/domain/report';
import { hasApproval, hasApprovalPeriod, isApprovalStatus } from '@/domain/requestStatus';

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

/** Also true for a request that was denied or withdrawn after its approval. */
function wasApproved({ statusChanges }: ReportRequest): boolean {
  return hasApproval(statusChanges);
}

/** Returns the request that `request` renews, skipping earlier attempts that were never approved. */
function findRenewedRequest(request: ReportRequest, requestsById: Map<string, ReportRequest>) {
  const getPrevious = ({ previousRequestId }: ReportRequest) =>
    requestsById.get(previousRequestId ?? '');
  // Imported links can form a cycle.
  const visited = new Set([request]);
  let previous = getPrevious(request);
  while (previous && !visited.has(previous)) {
    if (wasApproved(previous)) return previous;
    visited.add(previous);
    previous = getPrevious(previous);
  }
  return getPrevious(request) ?? null;
}

/** The approval that follows `previous` need not be its renewal: a new attempt may have won it. */
function findNextApproval(
  previous: ReportRequest,
  lastDay: CalendarDate,
  requests: ReportRequest[],
) {
  const laterApprovals = requests
    .filter(wasApproved)
    .filter(
      ({ previousRequestId, approvedFrom, approvedUntil }) =>
        previousRequestId === previous.id || (approvedUntil ?? approvedFrom ?? '') > lastDay,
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
  return attempts.find(wasApproved) ?? attempts.findLast(({ status }) => status !== 'withdrawn');
}

/** `allRequests` includes those outside the period, because a renewal refers back to them. */
export function computeAuthorizationHistory(
  allRequests: ReportRequest[],
  { period, today, timeZone }: ReportContext,
) {
  const requestsById = new Map(allRequests.map((request) => [request.id, request]));
  const requestsByTreatmentId = groupBy(allRequests, ({ treatmentId }) => treatmentId);
  const attemptsByRenewedRequest = groupBy(allRequests, (request) =>
    findRenewedRequest(request, requestsById),
  );
  const requests = allRequests.filter((request) =>
    overlapsPeriod(period, getRequestDate(request, timeZone)),
  );

  const entries = requests.map((request): HistoryEntry => {
    const previousRequest = findRenewedRequest(request, requestsById);
    const attempts = attemptsByRenewedRequest.get(previousRequest) ?? [];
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
