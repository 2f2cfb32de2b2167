import type { CaseType } from '@/domain/case';
import type { DeadlineKind, OpenDeadline } from '@/domain/deadline';
import type { OwnerType } from '@/domain/record';

import { APPEALED_DENIAL_ID } from './appealedDenial';
import { IS_APPROVED_AFTER_DENIAL } from './approvedDenial';
import type { Session } from './database';

// Each branch selects the same columns.
const OPEN_DEADLINES = `
  SELECT 'decision_due' AS kind, 'request' AS owner_type, id AS owner_id, decision_due_on AS due_on,
    id AS request_id, treatment_id, NULL AS case_type, 0 AS is_filed
  FROM requests
  WHERE deleted_at IS NULL AND decision_due_on IS NOT NULL AND status IN ('submitted', 'pending')

  UNION ALL
  SELECT 'appeal_deadline', 'denial', denials.id, denials.appeal_deadline,
    request.id, request.treatment_id, NULL, 0
  FROM denials JOIN requests request ON request.id = denials.request_id
  WHERE denials.deleted_at IS NULL AND denials.appeal_deadline IS NOT NULL
    AND denials.appeal_waived_at IS NULL AND request.status <> 'withdrawn'
    AND NOT ${IS_APPROVED_AFTER_DENIAL}
    AND NOT EXISTS (
      SELECT 1 FROM cases
      WHERE cases.request_id = request.id AND cases.deleted_at IS NULL AND cases.type = 'appeal'
        AND cases.outcome <> 'withdrawn' AND cases.filed_on <= (SELECT today FROM parameters)
        AND denials.id = ${APPEALED_DENIAL_ID})

  UNION ALL
  SELECT 'case_due', 'case', cases.id, cases.due_on,
    request.id, request.treatment_id, cases.type, cases.filed_on IS NOT NULL
  FROM cases JOIN requests request ON request.id = cases.request_id
  WHERE cases.deleted_at IS NULL AND cases.due_on IS NOT NULL AND cases.outcome = 'open'
    AND (cases.type = 'complaint' OR request.status <> 'withdrawn')

  UNION ALL
  SELECT 'follow_up', 'communication', id, follow_up_on, request_id, treatment_id, NULL, 0
  FROM communications
  WHERE deleted_at IS NULL AND follow_up_on IS NOT NULL AND follow_up_completed_at IS NULL

  UNION ALL
  SELECT 'approval_end', 'request', id, approved_until, id, treatment_id, NULL, 0
  FROM requests request
  WHERE deleted_at IS NULL AND status IN ('approved', 'partially_approved') AND approved_until >= (SELECT today FROM parameters)
    AND NOT EXISTS (
      -- A renewal that was denied or withdrawn can be renewed in turn.
      WITH RECURSIVE renewals(id, status) AS (
        SELECT request.id, NULL
        UNION
        SELECT renewal.id, renewal.status
        FROM requests renewal JOIN renewals ON renewal.previous_request_id = renewals.id
        WHERE renewal.deleted_at IS NULL AND renewal.id <> request.id)
      SELECT 1 FROM renewals WHERE status = 'approved')
`;

type DeadlineRow = [
  kind: DeadlineKind,
  ownerType: OwnerType,
  ownerId: string,
  dueOn: string,
  daysLeft: number,
  requestId: string | null,
  treatmentId: string,
  treatmentName: string,
  patientName: string | null,
  caseType: CaseType | null,
  isFiled: number,
];

export type DeadlineFilter = { requestId: string } | { ownerId: string };

/** Returns the open deadlines, earliest first. */
export async function listOpenDeadlines(
  session: Session,
  filter?: DeadlineFilter,
): Promise<OpenDeadline[]> {
  const condition = filter ? `WHERE ${'requestId' in filter ? 'request_id' : 'owner_id'} = ?` : '';
  const rows = await session.connection.query(
    `WITH parameters(today) AS (VALUES (?))
     SELECT deadline.kind, owner_type, owner_id, due_on, CAST(julianday(due_on) - julianday((SELECT today FROM parameters)) AS INTEGER),
       request_id, treatment_id, treatment.name, treatment.patient_name, case_type, is_filed
     FROM (${OPEN_DEADLINES}) deadline
     JOIN treatments treatment ON treatment.id = deadline.treatment_id
     ${condition}
     ORDER BY due_on, deadline.kind, owner_id`,
    [session.today, ...Object.values(filter ?? {})],
  );
  return (rows as DeadlineRow[]).map((row) => ({
    kind: row[0],
    ownerType: row[1],
    ownerId: row[2],
    dueOn: row[3],
    daysLeft: row[4],
    requestId: row[5],
    treatmentId: row[6],
    treatmentName: row[7],
    patientName: row[8],
    caseType: row[9],
    isFiled: row[10] === 1,
  }));
}
