import { and, desc, eq, isNull } from 'drizzle-orm';

import type { Denial, DenialFields, DenialFormFields } from '@/domain/denial';
import type { RecordedStatus } from '@/domain/requestStatus';
import { assertOnOrAfter } from '@/domain/validation';

import type { Session } from './database';
import { getRecord, insertRecord, updateRecord } from './records';
import { setRequestStatus } from './requestStatus';
import { denials } from './schema';
import { appendStatusChange, listStatusChanges, updateStatusChange } from './statusChanges';

/** Returns the newest denial first. */
export async function listDenials(session: Session, requestId: string): Promise<Denial[]> {
  return session.orm
    .select()
    .from(denials)
    .where(and(eq(denials.requestId, requestId), isNull(denials.deletedAt)))
    .orderBy(desc(denials.decidedOn), desc(denials.createdAt));
}

function getResultingStatus({ isPartial }: DenialFields): RecordedStatus {
  return isPartial ? 'partially_approved' : 'denied';
}

export async function createDenial(
  session: Session,
  { isEarlier, approvedFrom, approvedUntil, ...fields }: DenialFormFields,
): Promise<string> {
  const request = await getRecord(session, 'request', fields.requestId);
  assertOnOrAfter('decidedOn', fields.decidedOn, request.submittedOn);
  const denialId = await insertRecord(session, 'denial', fields);
  if (isEarlier) return denialId;

  const status = getResultingStatus(fields);
  const change = { requestId: request.id, status, changedOn: fields.decidedOn, denialId };
  const lastChange = (await listStatusChanges(session, request.id)).at(-1);
  const isAwaitingDenial =
    lastChange?.denialId === null &&
    (lastChange.status === 'denied' || lastChange.status === status);
  if (isAwaitingDenial) {
    // The status was entered before its denial. They are one event.
    await updateStatusChange(session, lastChange, change);
  } else {
    await appendStatusChange(session, change);
  }
  await setRequestStatus(
    session,
    request,
    status,
    fields.isPartial ? { approvedFrom, approvedUntil } : {},
  );
  return denialId;
}

/** Keeps the status change that the denial caused, and the request's status, in agreement. */
export async function updateDenial(
  session: Session,
  id: string,
  { isEarlier: _isEarlier, approvedFrom, approvedUntil, ...fields }: DenialFormFields,
): Promise<void> {
  const request = await getRecord(session, 'request', fields.requestId);
  assertOnOrAfter('decidedOn', fields.decidedOn, request.submittedOn);
  await updateRecord(session, 'denial', id, fields);

  const history = await listStatusChanges(session, request.id);
  const change = history.find(({ denialId }) => denialId === id);
  if (!change) return;
  const status = getResultingStatus(fields);
  await updateStatusChange(session, change, { status, changedOn: fields.decidedOn });
  if (change === history.at(-1)) {
    await setRequestStatus(
      session,
      request,
      status,
      fields.isPartial ? { approvedFrom, approvedUntil } : {},
    );
  }
}

export async function setAppealWaived(
  session: Session,
  id: string,
  isWaived: boolean,
): Promise<void> {
  await updateRecord(session, 'denial', id, { appealWaivedAt: isWaived ? session.now : null });
}
