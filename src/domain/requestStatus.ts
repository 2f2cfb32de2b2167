import type { CalendarDate } from './calendarDate';

/** The statuses that a `StatusChange` can hold. Expiry is derived from `approvedUntil`. */
export const RECORDED_STATUSES = [
  'draft',
  'submitted',
  'pending',
  'approved',
  'partially_approved',
  'denied',
  'withdrawn',
] as const;
export type RecordedStatus = (typeof RECORDED_STATUSES)[number];

export const REQUEST_STATUSES = [...RECORDED_STATUSES, 'expired'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const APPROVAL_STATUSES = ['approved', 'partially_approved'] as const;
const DECISION_STATUSES = [...APPROVAL_STATUSES, 'denied'] as const;

const NEXT_STATUSES: Record<RequestStatus, readonly RecordedStatus[]> = {
  draft: ['submitted', 'withdrawn'],
  submitted: ['pending', ...DECISION_STATUSES, 'withdrawn'],
  pending: [...DECISION_STATUSES, 'withdrawn'],
  approved: ['withdrawn'],
  partially_approved: ['approved', 'withdrawn'],
  denied: [...APPROVAL_STATUSES, 'withdrawn'],
  withdrawn: [],
  expired: ['withdrawn'],
};

export function listNextStatuses(status: RequestStatus): readonly RecordedStatus[] {
  return NEXT_STATUSES[status];
}

export function isTransitionAllowed(from: RequestStatus, to: RequestStatus): to is RecordedStatus {
  return NEXT_STATUSES[from].some((status) => status === to);
}

export function isApprovalStatus(status: RequestStatus): boolean {
  return APPROVAL_STATUSES.some((approvalStatus) => approvalStatus === status);
}

export function isDecisionStatus(status: RequestStatus): boolean {
  return DECISION_STATUSES.some((decisionStatus) => decisionStatus === status);
}

/** True for a decision or a withdrawal, from which no transition leads back to waiting. */
export function isOutcomeStatus(status: RecordedStatus): boolean {
  return isDecisionStatus(status) || status === 'withdrawn';
}

/** True if `history` has a full or partial approval, whatever followed it. */
export function hasApproval(history: readonly { status: RecordedStatus }[]): boolean {
  return history.some(({ status }) => isApprovalStatus(status));
}

/** True for a current or expired approval, the statuses that have an approval period. */
export function hasApprovalPeriod(status: RequestStatus): boolean {
  return isApprovalStatus(status) || status === 'expired';
}

/** False for a draft, and for the statuses that `submittedOn` and a denial's `decidedOn` date. */
export function hasOwnChangeDate(status: RequestStatus): boolean {
  return status !== 'draft' && status !== 'submitted' && status !== 'denied';
}

/** An approval is valid through `approvedUntil` and expires the next day. */
export function applyExpiry(
  status: RecordedStatus,
  approvedUntil: CalendarDate | null,
  today: CalendarDate,
): RequestStatus {
  const hasEnded = approvedUntil !== null && approvedUntil < today;
  return isApprovalStatus(status) && hasEnded ? 'expired' : status;
}

/** The inverse of `applyExpiry`: for an expired request, the approval in `history` that expired. */
export function removeExpiry(
  status: RequestStatus,
  history: readonly { status: RecordedStatus }[],
): RecordedStatus {
  if (status !== 'expired') return status;
  return history.findLast((change) => isApprovalStatus(change.status))?.status ?? 'approved';
}
