import { and, eq, gte, inArray, lt } from 'drizzle-orm';

import type { AuthorizationRequest, RequestFields } from '@/domain/request';
import {
  applyExpiry,
  APPROVAL_STATUSES,
  hasApproval,
  isApprovalStatus,
  isDecisionStatus,
  isTransitionAllowed,
  type RecordedStatus,
  removeExpiry,
} from '@/domain/requestStatus';
import type { StatusFormFields } from '@/domain/statusChange';
import { assertOnOrAfter, FieldValidationError } from '@/domain/validation';

import type { Session } from './database';
import { getRecord, updateRecord } from './records';
import { requests } from './schema';
import { appendStatusChange, listStatusChanges, updateStatusChange } from './statusChanges';

/** Returns the status before expiry: for an expired request, the approval that expired. */
export async function getRecordedStatus(
  session: Session,
  request: Pick<AuthorizationRequest, 'id' | 'status'>,
): Promise<RecordedStatus> {
  if (request.status !== 'expired') return request.status;
  return removeExpiry(request.status, await listStatusChanges(session, request.id));
}

/** Stores `status` with `changes`; an approval whose period has ended is stored as expired. */
export async function setRequestStatus(
  session: Session,
  request: AuthorizationRequest,
  status: RecordedStatus,
  changes: Partial<RequestFields> = {},
): Promise<void> {
  const { approvedUntil } = { ...request, ...changes };
  await updateRecord(session, 'request', request.id, {
    ...changes,
    status: applyExpiry(status, approvedUntil, session.today),
  });
}

export async function changeRequestStatus(
  session: Session,
  requestId: string,
  { status, changedOn, approvedFrom, approvedUntil }: StatusFormFields,
): Promise<void> {
  const request = await getRecord(session, 'request', requestId);
  if (!isTransitionAllowed(await getRecordedStatus(session, request), status)) {
    throw new FieldValidationError('status', { code: 'status_not_allowed' });
  }
  if (isDecisionStatus(status)) {
    const history = await listStatusChanges(session, requestId);
    const lastDenialChange = history.findLast(({ denialId }) => denialId !== null);
    assertOnOrAfter('changedOn', changedOn, lastDenialChange?.changedOn ?? request.submittedOn);
  } else if (status === 'pending') {
    assertOnOrAfter('changedOn', changedOn, request.submittedOn);
  }

  await appendStatusChange(session, { requestId, status, changedOn, denialId: null });
  await setRequestStatus(session, request, status, {
    ...(status === 'submitted' && { submittedOn: changedOn }),
    ...(isApprovalStatus(status) && { approvedFrom, approvedUntil }),
  });
}

/** Marks the last change as undone and clears the dates that it set. The first change stays. */
export async function undoLastStatusChange(session: Session, requestId: string): Promise<void> {
  const request = await getRecord(session, 'request', requestId);
  const history = await listStatusChanges(session, requestId);
  const lastChange = history.pop();
  const previousChange = history.at(-1);
  if (!lastChange || !previousChange) return;

  const wasEverApproved = hasApproval(history);
  // A merged history can hold one submission from each phone.
  const wasEverSubmitted = history.some(({ status }) => status === 'submitted');
  await updateStatusChange(session, lastChange, { undoneAt: session.now });
  await setRequestStatus(session, request, previousChange.status, {
    ...(lastChange.status === 'submitted' && !wasEverSubmitted && { submittedOn: null }),
    ...(!wasEverApproved && { approvedFrom: null, approvedUntil: null }),
  });
}

/**
 * Expires the approvals that ended before today, and reverses an expiry that a wrong clock or a
 * time-zone change caused. `updatedAt` stays, because expiry is not an edit.
 */
export async function expireApprovals(session: Session): Promise<void> {
  const { orm, today } = session;
  await orm
    .update(requests)
    .set({ status: 'expired' })
    .where(and(inArray(requests.status, APPROVAL_STATUSES), lt(requests.approvedUntil, today)));

  const validRequests = await orm
    .select({ id: requests.id, status: requests.status })
    .from(requests)
    .where(and(eq(requests.status, 'expired'), gte(requests.approvedUntil, today)));
  for (const request of validRequests) {
    const status = await getRecordedStatus(session, request);
    await orm.update(requests).set({ status }).where(eq(requests.id, request.id));
  }
}
