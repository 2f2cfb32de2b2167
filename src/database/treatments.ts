import { and, count, eq, isNull, sql } from 'drizzle-orm';

import type { TreatmentFields } from '@/domain/treatment';

import type { Session } from './database';
import { insertRecord, updateRecord } from './records';
import { requests, treatments } from './schema';

export async function listTreatments(session: Session) {
  return session.orm
    .select({
      id: treatments.id,
      name: treatments.name,
      kind: treatments.kind,
      patientName: treatments.patientName,
      prescriber: treatments.prescriber,
      requestCount: count(requests.id),
    })
    .from(treatments)
    .leftJoin(requests, and(eq(requests.treatmentId, treatments.id), isNull(requests.deletedAt)))
    .where(isNull(treatments.deletedAt))
    .groupBy(treatments.id)
    .orderBy(sql`${treatments.name} COLLATE NOCASE`, treatments.patientName);
}

export type TreatmentSummary = Awaited<ReturnType<typeof listTreatments>>[number];

/** Returns the distinct patient names in alphabetical order. */
export async function listPatientNames(session: Session): Promise<string[]> {
  const rows = await session.orm
    .selectDistinct({ patientName: treatments.patientName })
    .from(treatments)
    .where(isNull(treatments.deletedAt))
    .orderBy(sql`${treatments.patientName} COLLATE NOCASE`);
  return rows.flatMap(({ patientName }) => patientName ?? []);
}

/** Returns the stored spelling of `patientName`, so that "mom" and "Mom" are one person. */
async function resolvePatientName(
  session: Session,
  patientName: string | null,
  editedTreatmentId?: string,
): Promise<string | null> {
  const otherTreatments = (await listTreatments(session)).filter(
    ({ id }) => id !== editedTreatmentId,
  );
  const match = otherTreatments.find(
    (treatment) => treatment.patientName?.toLowerCase() === patientName?.toLowerCase(),
  );
  return match?.patientName ?? patientName;
}

export async function createTreatment(session: Session, fields: TreatmentFields): Promise<string> {
  const patientName = await resolvePatientName(session, fields.patientName);
  return insertRecord(session, 'treatment', { ...fields, patientName });
}

export async function updateTreatment(
  session: Session,
  id: string,
  fields: TreatmentFields,
): Promise<void> {
  const patientName = await resolvePatientName(session, fields.patientName, id);
  await updateRecord(session, 'treatment', id, { ...fields, patientName });
}
