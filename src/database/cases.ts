import { and, desc, eq, isNull } from 'drizzle-orm';

import { type Case, type CaseFields, clearInapplicableFields } from '@/domain/case';
import { FieldValidationError } from '@/domain/validation';

import type { Session } from './database';
import { listDenials } from './denials';
import { findRecord, getRecord, insertRecord, updateRecord } from './records';
import { getRecordedStatus } from './requestStatus';
import { cases } from './schema';

/** Returns the case that was added last first. */
export async function listCases(session: Session, requestId: string): Promise<Case[]> {
  return session.orm
    .select()
    .from(cases)
    .where(and(eq(cases.requestId, requestId), isNull(cases.deletedAt)))
    .orderBy(desc(cases.createdAt), desc(cases.filedOn));
}

/** Returns the records around the cases of a request. */
export async function getCaseContext(session: Session, requestId: string) {
  const request = await getRecord(session, 'request', requestId);
  return {
    request,
    recordedStatus: await getRecordedStatus(session, request),
    treatment: await getRecord(session, 'treatment', request.treatmentId),
    denials: await listDenials(session, requestId),
    cases: await listCases(session, requestId),
  };
}

export type CaseContext = Awaited<ReturnType<typeof getCaseContext>>;

export async function getCaseDetail(session: Session, id: string) {
  const caseRecord: Case = await getRecord(session, 'case', id);
  return { caseRecord, ...(await getCaseContext(session, caseRecord.requestId)) };
}

export type CaseDetail = Awaited<ReturnType<typeof getCaseDetail>>;

/** An old appeal that is linked to a later denial would close that denial's deadline. */
async function assertFiledAfterDenial(session: Session, { type, denialId, filedOn }: CaseFields) {
  if (type !== 'appeal' || !denialId || !filedOn) return;
  const denial = await findRecord(session, 'denial', denialId);
  if (denial && filedOn < denial.decidedOn) {
    throw new FieldValidationError('filedOn', {
      code: 'appeal_before_denial',
      decidedOn: denial.decidedOn,
    });
  }
}

export async function createCase(session: Session, fields: CaseFields): Promise<string> {
  await assertFiledAfterDenial(session, fields);
  return insertRecord(session, 'case', clearInapplicableFields(fields));
}

export async function updateCase(session: Session, id: string, fields: CaseFields): Promise<void> {
  const { denialId, filedOn } = await getRecord(session, 'case', id);
  // An imported appeal may break the rule, and its outcome form has neither field.
  if (fields.denialId !== denialId || fields.filedOn !== filedOn) {
    await assertFiledAfterDenial(session, fields);
  }
  await updateRecord(session, 'case', id, clearInapplicableFields(fields));
}
