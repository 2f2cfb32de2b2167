import { and, count, desc, eq, isNull } from 'drizzle-orm';

import type { Session } from './database';
import { denials, requests, treatments } from './schema';

/** Returns the earliest year in which any live record has a date that a report uses. */
export async function findFirstRecordYear(session: Session): Promise<number | null> {
  const [row] = await session.connection.query(
    `SELECT CAST(substr(min(date), 1, 4) AS INTEGER) FROM (
       SELECT min(coalesce(submitted_on, created_at)) AS date FROM requests WHERE deleted_at IS NULL
       UNION ALL SELECT min(decided_on) FROM denials WHERE deleted_at IS NULL
       UNION ALL SELECT min(coalesce(trial_start, trial_end, filed_on)) FROM cases WHERE deleted_at IS NULL
       UNION ALL SELECT min(occurred_at) FROM communications WHERE deleted_at IS NULL)`,
    [],
  );
  return (row?.[0] as number | null | undefined) ?? null;
}

/** Returns the requests that an evidence packet can cover, newest first. */
export function listEvidenceRequests({ orm }: Session, treatmentId?: string) {
  return orm
    .select({
      id: requests.id,
      status: requests.status,
      insurer: requests.insurer,
      submittedOn: requests.submittedOn,
      treatmentName: treatments.name,
      patientName: treatments.patientName,
      denialCount: count(denials.id),
    })
    .from(requests)
    .innerJoin(treatments, eq(treatments.id, requests.treatmentId))
    .leftJoin(denials, and(eq(denials.requestId, requests.id), isNull(denials.deletedAt)))
    .where(
      and(isNull(requests.deletedAt), treatmentId ? eq(treatments.id, treatmentId) : undefined),
    )
    .groupBy(requests.id)
    .orderBy(desc(requests.submittedOn), desc(requests.createdAt));
}

export type EvidenceRequestSummary = Awaited<ReturnType<typeof listEvidenceRequests>>[number];
