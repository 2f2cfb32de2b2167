import { and, eq, inArray, isNull, or } from 'drizzle-orm';

import type { Owner } from '@/domain/record';
import type { ReferenceFields, ReferenceNumber, ReferenceOwnerType } from '@/domain/reference';

import type { Session } from './database';
import { insertRecord, updateRecord } from './records';
import { cases, communications, referenceNumbers } from './schema';

/**
 * Returns the numbers of `owner` in the order in which they were added. Those of a request are
 * followed by the numbers of its cases and communications.
 */
export async function listReferences(
  session: Session,
  { ownerId }: Owner<ReferenceOwnerType>,
): Promise<ReferenceNumber[]> {
  const childIdQueries = [cases, communications].map((table) =>
    session.orm.select({ id: table.id }).from(table).where(eq(table.requestId, ownerId)),
  );
  const references = await session.orm
    .select()
    .from(referenceNumbers)
    .where(
      and(
        or(
          eq(referenceNumbers.ownerId, ownerId),
          ...childIdQueries.map((childIds) => inArray(referenceNumbers.ownerId, childIds)),
        ),
        isNull(referenceNumbers.deletedAt),
      ),
    )
    .orderBy(referenceNumbers.createdAt, referenceNumbers.label);

  return [
    ...references.filter((reference) => reference.ownerId === ownerId),
    ...references.filter((reference) => reference.ownerId !== ownerId),
  ];
}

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
