import type { ReportRequest } from '@/database/reportRecords';
import { addCalendarDays, type CalendarDate, countDaysBetween } from '@/domain/calendarDate';
import { overlapsPeriod } from '@/domain/report';
import { hasApprovalPeriod, isApprovalStatus } from '@/domain/requestStatus';

import type { ReportContext } from './reportContext';
import {
  countDaysToDecision,
  getMedianDaysToDecision,
  getOutcome,
  getRequestDate,
} from './requestFacts';
import { countMatches } from './statistics';

/** The days between an approval and its renewal. `dayCount` is 0 when they meet or overlap. */
export interface RenewalGap {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  dayCount: number;
  /** The renewal is not approved, so the gap runs through today. */
  isOpen: boolean;
}

export interface HistoryEntry {
  request: ReportRequest;
  daysToDecision: number | null;
  previousRequest: ReportRequest | null;
  /** Null when there is no earlier approval or the dates cannot tell. */
  gap: RenewalGap | null;
}

function findRenewalGap(
  previous: ReportRequest | null,
  renewal: ReportRequest,
  today: CalendarDate,
): RenewalGap | null {
  if (!previous?.approvedUntil || !hasApprovalPeriod(previous.status)) return null;
  const firstDate = addCalendarDays(previous.approvedUntil, 1);

  if (hasApprovalPeriod(renewal.status)) {
    if (!renewal.approvedFrom) return null;
    const dayCount = Math.max(0, countDaysBetween(firstDate, renewal.approvedFrom));
    const lastDate = addCalendarDays(renewal.approvedFrom, -1);
    return { firstDate, lastDate, dayCount, isOpen: false };
  }
  if (renewal.status === 'withdrawn' || firstDate > today) return null;
  const dayCount = countDaysBetween(firstDate, today) + 1;
  return { firstDate, lastDate: today, dayCount, isOpen: true };
}

/** `allRequests` includes those outside the period, because a renewal refers back to them. */
export function computeAuthorizationHistory(
  allRequests: ReportRequest[],
  { period, today, timeZone }: ReportContext,
) {
  const requestsById = new Map(allRequests.map((request) => [request.id, request]));
  const lastRenewalIds = new Map(
    allRequests.map((request) => [request.previousRequestId, request.id]),
  );
  const requests = allRequests.filter((request) =>
    overlapsPeriod(period, getRequestDate(request, timeZone)),
  );

  const entries = requests.map((request): HistoryEntry => {
    const previousRequest = requestsById.get(request.previousRequestId ?? '') ?? null;
    const gap = findRenewalGap(previousRequest, request, today);
    // A later attempt at the same renewal reports the gap, and may have closed it.
    const isSuperseded =
      gap?.isOpen && lastRenewalIds.get(request.previousRequestId) !== request.id;
    return {
      request,
      daysToDecision: countDaysToDecision(request),
      previousRequest,
      gap: isSuperseded ? null : gap,
    };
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
