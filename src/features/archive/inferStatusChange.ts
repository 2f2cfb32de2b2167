import type { ArchiveRecord } from '@/domain/archive';
import { type CalendarDate, getCalendarDate, getNextInstant } from '@/domain/calendarDate';
import { isApprovalStatus, isDecisionStatus, type RecordedStatus } from '@/domain/requestStatus';
import { isLiveChange } from '@/domain/statusChange';

type Request = ArchiveRecord<'requests'>;
type Denial = ArchiveRecord<'denials'>;
type StatusChange = ArchiveRecord<'statusChanges'>;

/** Derived, not random, so that two phones that import one file get the same status change. */
function deriveChangeId(requestId: string, changeIndex: number): string {
  const prefix = (~parseInt(requestId.slice(0, 8), 16) - changeIndex) >>> 0;
  return prefix.toString(16).padStart(8, '0') + requestId.slice(8);
}

function findLatest<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  return items.reduce<Item | undefined>(
    (latest, item) => (latest && getKey(latest) > getKey(item) ? latest : item),
    undefined,
  );
}

export function findLastChange(history: readonly StatusChange[]): StatusChange | undefined {
  return findLatest(history.filter(isLiveChange), (change) => change.createdAt + change.changedOn);
}

function findChangeDate(request: Request, lastDenial?: Denial): CalendarDate | null | undefined {
  switch (request.status) {
    case 'submitted':
    case 'pending':
      return request.submittedOn;
    case 'denied':
      return lastDenial?.decidedOn;
    case 'approved':
    case 'partially_approved':
    case 'expired':
      return findLatest([request.approvedFrom, lastDenial?.decidedOn], (date) => date ?? '');
    case 'draft':
    case 'withdrawn':
      return null;
  }
}

function isCausedBy(denial: Denial, status: RecordedStatus, changedOn: CalendarDate): boolean {
  const isDenialStatus =
    status === 'denied' || (status === 'partially_approved' && denial.isPartial);
  return isDenialStatus && changedOn === denial.decidedOn;
}

/**
 * Returns the status change that brings `history` to the status of `request`, for a file that has
 * no history of it. Returns null if `history` already ends in that status. `history` includes
 * the undone changes, so that the derived id is not one of theirs.
 */
export function inferStatusChange(
  request: Request,
  denials: readonly Denial[],
  history: readonly StatusChange[],
  timeZone: string,
): StatusChange | null {
  const status: RecordedStatus = request.status === 'expired' ? 'approved' : request.status;
  const lastChange = findLastChange(history);
  if (lastChange?.status === status) return null;
  if (lastChange && request.status === 'expired' && isApprovalStatus(lastChange.status)) {
    return null;
  }

  const lastDenial = findLatest(denials, ({ decidedOn }) => decidedOn);
  const fallbackInstant = status === 'draft' ? request.createdAt : request.updatedAt;
  const inferredDate =
    findChangeDate(request, lastDenial) ?? getCalendarDate(fallbackInstant, timeZone);
  // The change follows `history`, so it cannot predate a decision in it.
  const changedOn = history
    .filter((change) => isLiveChange(change) && isDecisionStatus(change.status))
    .reduce((date, change) => (change.changedOn > date ? change.changedOn : date), inferredDate);
  const createdAt = lastChange
    ? getNextInstant(lastChange.createdAt, request.updatedAt)
    : request.updatedAt;

  return {
    id: deriveChangeId(request.id, history.length),
    requestId: request.id,
    status,
    changedOn,
    denialId: lastDenial && isCausedBy(lastDenial, status, changedOn) ? lastDenial.id : null,
    undoneAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}
