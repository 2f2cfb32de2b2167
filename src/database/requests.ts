import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import { assertDatesWithinLimit } from '@/domain/fieldSchemas';
import {
  type AuthorizationRequest,
  getPlanDetails,
  type PlanDetails,
  type RequestFields,
  type RequestFormFields,
} from '@/domain/request';
import {
  applyExpiry,
  hasApprovalPeriod,
  hasOwnChangeDate,
  isApprovalStatus,
  isDecisionStatus,
  isTransitionAllowed,
  type RecordedStatus,
} from '@/domain/requestStatus';
import { findEditableApproval } from '@/domain/statusChange';
import { assertOnOrAfter, assertOnOrBefore, FieldValidationError } from '@/domain/validation';

import type { Session } from './database';
import { listDenials } from './denials';
import { getRecord, insertRecord } from './records';
import { changeRequestStatus, getRecordedStatus, setRequestStatus } from './requestStatus';
import { communications, requests, treatments } from './schema';
import {
  appendStatusChange,
  assertDecisionOrder,
  listStatusChanges,
  updateStatusChange,
} from './statusChanges';

const NEWEST_FIRST = [
  desc(sql`coalesce(${requests.submittedOn}, ${requests.createdAt})`),
  desc(requests.createdAt),
];

/** Returns the newest request first. */
export async function listRequests(
  session: Session,
  treatmentId: string,
): Promise<AuthorizationRequest[]> {
  return session.orm
    .select()
    .from(requests)
    .where(and(eq(requests.treatmentId, treatmentId), isNull(requests.deletedAt)))
    .orderBy(...NEWEST_FIRST);
}

/** Returns the plan details of the newest request of the patient of `treatmentId`. */
export async function findLastPlanDetails(
  session: Session,
  treatmentId: string,
): Promise<PlanDetails | null> {
  const { patientName } = await getRecord(session, 'treatment', treatmentId);
  const row = await session.orm
    .select({ request: requests })
    .from(requests)
    .innerJoin(treatments, eq(treatments.id, requests.treatmentId))
    .where(and(sql`${treatments.patientName} IS ${patientName}`, isNull(requests.deletedAt)))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
  return row ? getPlanDetails(row.request) : null;
}

/** Dates the status change of a form in which the user may have left `changedOn` empty. */
function getChangeDate(session: Session, fields: RequestFormFields): CalendarDate {
  if (fields.status === 'submitted') return fields.submittedOn ?? session.today;
  if (!hasOwnChangeDate(fields.status)) return session.today;
  if (!fields.changedOn && hasApprovalPeriod(fields.status)) {
    throw new FieldValidationError('changedOn', { code: 'date_required' });
  }
  assertOnOrAfter('changedOn', fields.changedOn, fields.submittedOn);
  return fields.changedOn ?? session.today;
}

function assertApprovalEnded(session: Session, { approvedUntil }: RequestFields): void {
  if (!approvedUntil) throw new FieldValidationError('approvedUntil', { code: 'date_required' });
  assertOnOrBefore('approvedUntil', approvedUntil, addCalendarDays(session.today, -1));
}

/** A new request may start in any status, so that old records can be entered. */
export async function createRequest(
  session: Session,
  formFields: RequestFormFields,
): Promise<string> {
  const { changedOn: _changedOn, approvedOn: _approvedOn, ...fields } = formFields;
  const changedOn = getChangeDate(session, formFields);
  const status: RecordedStatus = fields.status === 'expired' ? 'approved' : fields.status;
  if (fields.status === 'expired') assertApprovalEnded(session, fields);

  const requestId = await insertRecord(session, 'request', {
    ...fields,
    ...(!hasApprovalPeriod(status) && { approvedFrom: null, approvedUntil: null }),
    status: applyExpiry(status, fields.approvedUntil, session.today),
  });
  await appendStatusChange(session, { requestId, status, changedOn, denialId: null });
  return requestId;
}

async function moveSubmittedDate(session: Session, requestId: string, submittedOn: CalendarDate) {
  const history = await listStatusChanges(session, requestId);
  const decisionDates = [
    ...(await listDenials(session, requestId)).map(({ decidedOn }) => decidedOn),
    ...history.filter(({ status }) => isDecisionStatus(status)).map(({ changedOn }) => changedOn),
  ];
  assertOnOrBefore('submittedOn', submittedOn, decisionDates.sort()[0] ?? null);

  const submission = history.find(({ status }) => status === 'submitted');
  if (submission) await updateStatusChange(session, submission, { changedOn: submittedOn });
}

async function moveApprovalDate(session: Session, requestId: string, fields: RequestFormFields) {
  const { approvedOn, submittedOn } = fields;
  const history = await listStatusChanges(session, requestId);
  const approval = findEditableApproval(history);
  if (!approval || !approvedOn || approvedOn === approval.changedOn) return;

  assertDatesWithinLimit({ approvedOn }, session.today);
  assertOnOrAfter('approvedOn', approvedOn, submittedOn);
  assertDecisionOrder('approvedOn', approvedOn, approval, history);
  await updateStatusChange(session, approval, { changedOn: approvedOn });
}

async function moveCommunications(session: Session, requestId: string, treatmentId: string) {
  // Deleted communications move too, so that a restored one agrees with its request.
  // `updatedAt` stays, so that a merge keeps another phone's edit. Import repeats the move.
  await session.orm
    .update(communications)
    .set({ treatmentId })
    .where(eq(communications.requestId, requestId));
}

/** A change to denied is left to `createDenial`, which records the reason with it. */
export async function updateRequest(
  session: Session,
  id: string,
  formFields: RequestFormFields,
): Promise<void> {
  const {
    status,
    changedOn: _changedOn,
    approvedOn: _approvedOn,
    approvedFrom,
    approvedUntil,
    ...fields
  } = formFields;
  const request = await getRecord(session, 'request', id);
  const recordedStatus = await getRecordedStatus(session, request);

  await moveApprovalDate(session, id, formFields);
  if (fields.submittedOn && fields.submittedOn !== request.submittedOn) {
    await moveSubmittedDate(session, id, fields.submittedOn);
  }
  if (fields.treatmentId !== request.treatmentId) {
    await moveCommunications(session, id, fields.treatmentId);
  }
  await setRequestStatus(session, request, recordedStatus, {
    ...fields,
    ...(isApprovalStatus(recordedStatus) && { approvedFrom, approvedUntil }),
  });

  if ([request.status, recordedStatus, 'denied'].includes(status)) return;
  if (!isTransitionAllowed(recordedStatus, status)) {
    throw new FieldValidationError('status', { code: 'status_not_allowed' });
  }
  await changeRequestStatus(session, id, {
    status,
    changedOn: getChangeDate(session, formFields),
    approvedFrom,
    approvedUntil,
  });
}
