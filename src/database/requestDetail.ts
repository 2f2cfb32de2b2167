import { and, desc, eq, isNull } from 'drizzle-orm';

import { removeExpiry } from '@/domain/requestStatus';

import type { Session } from './database';
import { listDenials } from './denials';
import { findRecord, getRecord } from './records';
import { cases, requests } from './schema';
import { listStatusChanges } from './statusChanges';

function listRenewals(session: Session, requestId: string) {
  return session.orm
    .select()
    .from(requests)
    .where(and(eq(requests.previousRequestId, requestId), isNull(requests.deletedAt)))
    .orderBy(requests.createdAt);
}

function listAppeals(session: Session, requestId: string) {
  return session.orm
    .select()
    .from(cases)
    .where(and(eq(cases.requestId, requestId), eq(cases.type, 'appeal'), isNull(cases.deletedAt)))
    .orderBy(desc(cases.createdAt));
}

export async function getRequestDetail(session: Session, id: string) {
  const request = await getRecord(session, 'request', id);
  const { treatmentId, previousRequestId } = request;
  const history = await listStatusChanges(session, id);
  return {
    request,
    recordedStatus: removeExpiry(request.status, history),
    treatment: await getRecord(session, 'treatment', treatmentId),
    history,
    denials: await listDenials(session, id),
    appeals: await listAppeals(session, id),
    previousRequest: previousRequestId
      ? await findRecord(session, 'request', previousRequestId)
      : null,
    renewals: await listRenewals(session, id),
  };
}

export type RequestDetail = Awaited<ReturnType<typeof getRequestDetail>>;
