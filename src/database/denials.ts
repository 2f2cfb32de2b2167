import { and, desc, eq, isNull, min } from 'drizzle-orm';

import { type Denial, type DenialFormFields, getResultingStatus } from '@/domain/denial';
import type { ApprovalPeriod } from '@/domain/request';
import { hasApproval, isApprovalStatus } from '@/domain/requestStatus';
import { assertOnOrAfter, assertOnOrBefore, FieldValidationError } from '@/domain/validation';

import type { Session } from './database';
import { findRecord, getRecord, insertRecord, updateRecord } from './records';
import { setRequestStatus } from './requestStatus';
import { cases, denials } from './schema';
import {
  appendStatusChange,
  assertDecisionOrder,
  listStatusChanges,
  updateStatusChange,
} from './statusChanges';

/** Returns the newest denial first. */
export async function listDenials(session: Session, requestId: string): Promise<Denial[]> {
  return session.orm
    .select()
    .from(denials)
    .where(and(eq(denials.requestId, requestId), isNull(denials.deletedAt)))
    .orderBy(desc(denials.decidedOn), desc(denials.createdAt));
}

/** Sets the status that the denial causes. `period` applies to a partial denial. */
export async function applyDenialStatus(
  session: Session,
  denialId: string,
  period?: ApprovalPeriod,
): Promise<void> {
  const denial = await getRecord(session, 'denial', denialId);
  const request = await getRecord(session, 'request', denial.requestId);
  const status = getResultingStatus(denial);
  const change = { requestId: request.id, status, changedOn: denial.decidedOn, denialId };
  const lastChange = (await listStatusChanges(session, request.id)).at(-1);
  if (lastChange?.denialId === denialId) return;
  const lastDenial =
    lastChange?.denialId && (await findRecord(session, 'denial', lastChange.denialId));
  // A partial approval has its own decision date, so a later denial is a further decision.
  const isSameApproval = lastChange?.status === status && denial.decidedOn <= lastChange.changedOn;

  if (!lastDenial && (lastChange?.status === 'denied' || isSameApproval)) {
    // The status was entered before its denial. They are one event.
    await updateStatusChange(session, lastChange, change);
  } else if (lastChange?.status === 'denied' && denial.decidedOn < lastChange.changedOn) {
    // The later denial still determines the status.
    return setRequestStatus(session, request, 'denied', denial.isPartial ? period : {});
  } else if (
    lastChange &&
    isApprovalStatus(lastChange.status) &&
    denial.decidedOn < lastChange.changedOn
  ) {
    // Setting the status would close `approval_end`, and the approval closes `appeal_deadline`.
    throw new FieldValidationError('decidedOn', {
      code: 'denial_before_decision',
      decidedOn: lastChange.changedOn,
    });
  } else {
    await appendStatusChange(session, change);
  }
  await setRequestStatus(session, request, status, denial.isPartial ? period : {});
}

export async function createDenial(
  session: Session,
  { isEarlier, approvedFrom, approvedUntil, ...fields }: DenialFormFields,
): Promise<string> {
  const request = await getRecord(session, 'request', fields.requestId);
  assertOnOrAfter('decidedOn', fields.decidedOn, request.submittedOn);
  const denialId = await insertRecord(session, 'denial', fields);
  if (!isEarlier) await applyDenialStatus(session, denialId, { approvedFrom, approvedUntil });
  return denialId;
}

async function findFirstFilingDate(session: Session, denialId: string) {
  const row = await session.orm
    .select({ filedOn: min(cases.filedOn) })
    .from(cases)
    .where(and(eq(cases.denialId, denialId), isNull(cases.deletedAt)))
    .get();
  return row?.filedOn ?? null;
}

/** Keeps the status change that the denial caused, and the request's status, in agreement. */
export async function updateDenial(
  session: Session,
  id: string,
  { isEarlier: _isEarlier, approvedFrom, approvedUntil, ...fields }: DenialFormFields,
): Promise<void> {
  const request = await getRecord(session, 'request', fields.requestId);
  assertOnOrAfter('decidedOn', fields.decidedOn, request.submittedOn);
  if (fields.decidedOn !== (await getRecord(session, 'denial', id)).decidedOn) {
    assertOnOrBefore('decidedOn', fields.decidedOn, await findFirstFilingDate(session, id));
  }
  await updateRecord(session, 'denial', id, fields);

  const history = await listStatusChanges(session, request.id);
  const change = history.find(({ denialId }) => denialId === id);
  if (!change) return;
  assertDecisionOrder('decidedOn', fields.decidedOn, change, history);
  const status = getResultingStatus(fields);
  await updateStatusChange(session, change, { status, changedOn: fields.decidedOn });
  if (change !== history.at(-1)) return;

  const wasApprovedBefore = hasApproval(history.slice(0, -1));
  const isPeriodObsolete = isApprovalStatus(change.status) && !wasApprovedBefore;
  await setRequestStatus(session, request, status, {
    ...(isPeriodObsolete && { approvedFrom: null, approvedUntil: null }),
    ...(fields.isPartial && { approvedFrom, approvedUntil }),
  });
}

export async function setAppealWaived(
  session: Session,
  id: string,
  isWaived: boolean,
): Promise<void> {
  await updateRecord(session, 'denial', id, { appealWaivedAt: isWaived ? session.now : null });
}
