import { and, eq, getTableColumns, gte, inArray, isNull, lt, sql } from 'drizzle-orm';

import type { Attachment } from '@/domain/attachment';
import { addCalendarDays, toInstant } from '@/domain/calendarDate';
import type { Case } from '@/domain/case';
import type { Communication } from '@/domain/communication';
import type { Denial } from '@/domain/denial';
import { groupBy } from '@/domain/groupBy';
import type { ReferenceNumber } from '@/domain/reference';
import type { ReportPeriod, ReportScope } from '@/domain/report';
import type { AuthorizationRequest } from '@/domain/request';
import type { StatusChange } from '@/domain/statusChange';
import type { Treatment } from '@/domain/treatment';

import { APPEALED_DENIAL_ID } from './appealedDenial';
import { IS_APPROVED_AFTER_DENIAL } from './approvedDenial';
import type { Session } from './database';
import {
  attachments,
  cases,
  communications,
  denials,
  referenceNumbers,
  requests,
  statusChanges,
  treatments,
} from './schema';
import { selectLiveStatusChanges } from './statusChanges';

export interface ReportCase extends Case {
  /** Null unless the case is an appeal of a denial. */
  appealedDenialId: string | null;
  references: ReferenceNumber[];
}

export interface ReportDenial extends Denial {
  isApprovedLater: boolean;
}

/** Each list holds live records only, oldest first. */
export interface ReportRequest extends AuthorizationRequest {
  treatment: Treatment;
  statusChanges: StatusChange[];
  denials: ReportDenial[];
  cases: ReportCase[];
  references: ReferenceNumber[];
}

export interface ReportCommunication extends Communication {
  treatment: Treatment;
  references: ReferenceNumber[];
}

/** The search text repeats every text column, and no report reads it. */
function omitSearchText<Columns extends { searchText: unknown }>(columns: Columns) {
  const { searchText: _searchText, ...otherColumns } = columns;
  return otherColumns;
}

function matchScope(scope: ReportScope) {
  if (scope.type === 'everyone') return undefined;
  if (scope.type === 'treatment') return eq(treatments.id, scope.treatmentId);
  return sql`${treatments.patientName} IS ${scope.patientName}`;
}

function selectTreatmentIds({ orm }: Session, scope: ReportScope) {
  return orm.select({ id: treatments.id }).from(treatments).where(matchScope(scope));
}

/** Returns the live treatments in `scope`, by patient and then by name. */
function listReportTreatments({ orm }: Session, scope: ReportScope): Promise<Treatment[]> {
  return orm
    .select(omitSearchText(getTableColumns(treatments)))
    .from(treatments)
    .where(and(isNull(treatments.deletedAt), matchScope(scope)))
    .orderBy(treatments.patientName, sql`${treatments.name} COLLATE NOCASE`, treatments.id);
}

async function loadReferencesByOwnerId(
  { orm }: Session,
  ownerTypes: ReferenceNumber['ownerType'][],
) {
  const rows = await orm
    .select(omitSearchText(getTableColumns(referenceNumbers)))
    .from(referenceNumbers)
    .where(and(isNull(referenceNumbers.deletedAt), inArray(referenceNumbers.ownerType, ownerTypes)))
    .orderBy(referenceNumbers.createdAt);
  return groupBy(rows, (row) => row.ownerId);
}

/** Returns the requests in `scope` with their child records, in the order of their treatments. */
export async function listReportRequests(
  session: Session,
  scope: ReportScope,
): Promise<ReportRequest[]> {
  const { orm } = session;
  const isInScope = inArray(requests.treatmentId, selectTreatmentIds(session, scope));
  const requestIds = orm.select({ id: requests.id }).from(requests).where(isInScope);

  const requestRows = await orm
    .select(omitSearchText(getTableColumns(requests)))
    .from(requests)
    .where(and(isNull(requests.deletedAt), isInScope))
    .orderBy(sql`coalesce(${requests.submittedOn}, ${requests.createdAt})`, requests.createdAt);
  const changeRows = await selectLiveStatusChanges(
    session,
    inArray(statusChanges.requestId, requestIds),
  ).orderBy(statusChanges.changedOn, statusChanges.createdAt);
  const denialRows = await orm
    .select({
      ...omitSearchText(getTableColumns(denials)),
      isApprovedLater: sql.raw(IS_APPROVED_AFTER_DENIAL).mapWith(Boolean),
    })
    .from(denials)
    .where(and(isNull(denials.deletedAt), inArray(denials.requestId, requestIds)))
    .orderBy(denials.decidedOn, denials.createdAt);
  const caseRows = await orm
    .select({
      ...omitSearchText(getTableColumns(cases)),
      appealedDenialId: sql<
        string | null
      >`iif(${cases.type} = 'appeal', ${sql.raw(APPEALED_DENIAL_ID)}, NULL)`,
    })
    .from(cases)
    .where(and(isNull(cases.deletedAt), inArray(cases.requestId, requestIds)))
    .orderBy(sql`coalesce(${cases.trialStart}, ${cases.filedOn}, ${cases.createdAt})`);

  const references = await loadReferencesByOwnerId(session, ['request', 'case']);
  const requestsByTreatmentId = groupBy(requestRows, (row) => row.treatmentId);
  const changesByRequestId = groupBy(changeRows, (row) => row.requestId);
  const denialsByRequestId = groupBy(denialRows, (row) => row.requestId);
  const casesByRequestId = groupBy(
    caseRows.map((row) => ({ ...row, references: references.get(row.id) ?? [] })),
    (row) => row.requestId,
  );

  return (await listReportTreatments(session, scope)).flatMap((treatment) =>
    (requestsByTreatmentId.get(treatment.id) ?? []).map((row) => ({
      ...row,
      treatment,
      statusChanges: changesByRequestId.get(row.id) ?? [],
      denials: denialsByRequestId.get(row.id) ?? [],
      cases: casesByRequestId.get(row.id) ?? [],
      references: references.get(row.id) ?? [],
    })),
  );
}

/** Returns the communications in `scope` whose local date is in `period`, oldest first. */
export async function listReportCommunications(
  session: Session,
  scope: ReportScope,
  { start, end }: ReportPeriod,
): Promise<ReportCommunication[]> {
  const getMidnight = (date: string) => toInstant(date, '00:00', session.timeZone);
  const rows = await session.orm
    .select(omitSearchText(getTableColumns(communications)))
    .from(communications)
    .where(
      and(
        isNull(communications.deletedAt),
        inArray(communications.treatmentId, selectTreatmentIds(session, scope)),
        start ? gte(communications.occurredAt, getMidnight(start)) : undefined,
        end ? lt(communications.occurredAt, getMidnight(addCalendarDays(end, 1))) : undefined,
      ),
    )
    .orderBy(communications.occurredAt, communications.createdAt);

  const references = await loadReferencesByOwnerId(session, ['communication']);
  const treatmentRows = await listReportTreatments(session, scope);
  const treatmentsById = new Map(treatmentRows.map((treatment) => [treatment.id, treatment]));
  return rows.flatMap((row) => {
    const treatment = treatmentsById.get(row.treatmentId);
    return treatment ? { ...row, treatment, references: references.get(row.id) ?? [] } : [];
  });
}

/** Returns the live attachments in the order of `ownerIds`, and each owner's oldest first. */
export async function listReportAttachments(
  { orm }: Session,
  ownerIds: string[],
): Promise<Attachment[]> {
  const rows = await orm
    .select(omitSearchText(getTableColumns(attachments)))
    .from(attachments)
    .where(and(isNull(attachments.deletedAt), inArray(attachments.ownerId, ownerIds)))
    .orderBy(attachments.addedAt, sql`rowid`);
  const rowsByOwnerId = groupBy(rows, (row) => row.ownerId);
  return ownerIds.flatMap((ownerId) => rowsByOwnerId.get(ownerId) ?? []);
}
