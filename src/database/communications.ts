import { and, desc, eq, isNull } from 'drizzle-orm';

import { getCalendarDate, getLatestAllowedDate } from '@/domain/calendarDate';
import type { Communication, CommunicationFields } from '@/domain/communication';
import type { ReferenceFields } from '@/domain/reference';
import { FieldValidationError } from '@/domain/validation';

import { wouldExceedCap } from './caps';
import type { Session } from './database';
import { getRecord, insertRecord, updateRecord } from './records';
import { createReference, listReferences } from './references';
import { communications } from './schema';

type EditableFields = Omit<CommunicationFields, 'followUpCompletedAt'>;

/** Returns the newest first: those of `requestId` if it is given, otherwise all of `treatmentId`. */
export async function listCommunications(
  session: Session,
  { treatmentId, requestId }: { treatmentId: string; requestId?: string },
): Promise<Communication[]> {
  const parentCondition = requestId
    ? eq(communications.requestId, requestId)
    : eq(communications.treatmentId, treatmentId);
  return session.orm
    .select()
    .from(communications)
    .where(and(parentCondition, isNull(communications.deletedAt)))
    .orderBy(desc(communications.occurredAt), desc(communications.createdAt));
}

export async function getCommunicationDetail(session: Session, id: string) {
  const communication: Communication = await getRecord(session, 'communication', id);
  const { treatmentId, requestId } = communication;
  return {
    communication,
    treatment: await getRecord(session, 'treatment', treatmentId),
    request: requestId ? await getRecord(session, 'request', requestId) : null,
  };
}

export type CommunicationDetail = Awaited<ReturnType<typeof getCommunicationDetail>>;

/** Returns what the user needs during a call about a request. */
export async function getCallContext(session: Session, requestId: string) {
  const request = await getRecord(session, 'request', requestId);
  const { treatmentId } = request;
  const history = await listCommunications(session, { treatmentId, requestId });
  return {
    request,
    treatment: await getRecord(session, 'treatment', treatmentId),
    references: await listReferences(session, { ownerType: 'request', ownerId: requestId }),
    lastCall: history.find(({ channel }) => channel === 'phone') ?? null,
  };
}

export type CallContext = Awaited<ReturnType<typeof getCallContext>>;

/** Checks the date limit. A communication about a request takes the treatment of that request. */
async function prepareFields(session: Session, fields: EditableFields): Promise<EditableFields> {
  const occurredOn = getCalendarDate(fields.occurredAt, session.timeZone);
  if (occurredOn > getLatestAllowedDate(session.today)) {
    throw new FieldValidationError('occurredOn', { code: 'date_too_far_ahead' });
  }
  if (!fields.requestId) return fields;
  const { treatmentId } = await getRecord(session, 'request', fields.requestId);
  return { ...fields, treatmentId };
}

/** At the reference cap the communication is saved without `reference`. */
export async function createCommunication(
  session: Session,
  fields: EditableFields,
  reference: Pick<ReferenceFields, 'label' | 'value'> | null = null,
): Promise<string> {
  const id = await insertRecord(session, 'communication', {
    ...(await prepareFields(session, fields)),
    followUpCompletedAt: null,
  });
  if (reference && !(await wouldExceedCap(session, 'reference'))) {
    await createReference(session, { ...reference, ownerType: 'communication', ownerId: id });
  }
  return id;
}

/** A changed follow-up date reopens a follow-up that was marked done. */
export async function updateCommunication(
  session: Session,
  id: string,
  fields: EditableFields,
): Promise<void> {
  const { followUpOn, followUpCompletedAt } = await getRecord(session, 'communication', id);
  await updateRecord(session, 'communication', id, {
    ...(await prepareFields(session, fields)),
    followUpCompletedAt: fields.followUpOn === followUpOn ? followUpCompletedAt : null,
  });
}

export async function setFollowUpCompleted(
  session: Session,
  id: string,
  isCompleted: boolean,
): Promise<void> {
  const followUpCompletedAt = isCompleted ? session.now : null;
  await updateRecord(session, 'communication', id, { followUpCompletedAt });
}
