import { and, desc, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import { getCalendarDate } from '@/domain/calendarDate';
import type { Owner } from '@/domain/record';
import type { ReferenceFields, ReferenceOwnerType } from '@/domain/reference';

import type { Session } from './database';
import { insertRecord, updateRecord } from './records';
import { cases, communications, referenceNumbers } from './schema';

/**
 * Returns the numbers of `owner` in the order in which they were added. Those of a request are
 * followed by the numbers of its cases, then of its communications, newest first. `givenOn` is
 * the date of the communication that owns a number.
 */
export async function listReferences(session: Session, { ownerId }: Owner<ReferenceOwnerType>) {
  const childConditions = [cases, communications].map((table) =>
    inArray(
      referenceNumbers.ownerId,
      session.orm.select({ id: table.id }).from(table).where(eq(table.requestId, ownerId)),
    ),
  );
  const rows = await session.orm
    .select({
      id: referenceNumbers.id,
      label: referenceNumbers.label,
      value: referenceNumbers.value,
      occurredAt: communications.occurredAt,
    })
    .from(referenceNumbers)
    .leftJoin(communications, eq(communications.id, referenceNumbers.ownerId))
    .where(
      and(
        or(eq(referenceNumbers.ownerId, ownerId), ...childConditions),
        isNull(referenceNumbers.deletedAt),
      ),
    )
    .orderBy(
      sql`CASE ${referenceNumbers.ownerType} WHEN 'request' THEN 0 WHEN 'case' THEN 1 ELSE 2 END`,
      desc(communications.occurredAt),
      referenceNumbers.createdAt,
      referenceNumbers.label,
    );

  return rows.map(({ occurredAt, ...reference }) => ({
    ...reference,
    givenOn: occurredAt && getCalendarDate(occurredAt, session.timeZone),
  }));
}

export type ListedReference = Awaited<ReturnType<typeof listReferences>>[number];

export async function createReference(session: Session, fields: ReferenceFields): Promise<string> {
  return insertRecord(session, 'reference', fields);
}

export async function updateReference(
  session: Session,
  id: string,
  { label, value }: ReferenceFields,
): Promise<void> {
  await updateRecord(session, 'reference', id, { label, value });
}
