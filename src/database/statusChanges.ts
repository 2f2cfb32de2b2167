import { eq } from 'drizzle-orm';

import { type CalendarDate, getNextInstant } from '@/domain/calendarDate';
import { assertDatesWithinLimit } from '@/domain/fieldSchemas';
import { isApprovalStatus } from '@/domain/requestStatus';
import type { StatusChange, StatusChangeFields } from '@/domain/statusChange';
import { assertOnOrAfter, assertOnOrBefore } from '@/domain/validation';

import type { Session } from './database';
import { createMetadata } from './records';
import { statusChanges } from './schema';

/** Returns the changes in the order in which they were recorded. A request has at least one. */
export async function listStatusChanges(
  session: Session,
  requestId: string,
): Promise<StatusChange[]> {
  return session.orm
    .select()
    .from(statusChanges)
    .where(eq(statusChanges.requestId, requestId))
    .orderBy(statusChanges.createdAt, statusChanges.changedOn);
}

export async function appendStatusChange(
  session: Session,
  fields: StatusChangeFields,
): Promise<void> {
  assertDatesWithinLimit(fields, session.today);
  const lastChange = (await listStatusChanges(session, fields.requestId)).at(-1);
  // `createdAt` orders the history, so it must increase even if the clock was set back.
  const createdAt = lastChange ? getNextInstant(lastChange.createdAt, session.now) : session.now;
  await session.orm
    .insert(statusChanges)
    .values({ ...fields, ...createMetadata(session), createdAt, updatedAt: createdAt });
}

export async function updateStatusChange(
  session: Session,
  change: StatusChange,
  changes: Partial<StatusChangeFields>,
): Promise<void> {
  await session.orm
    .update(statusChanges)
    .set({ ...changes, updatedAt: getNextInstant(change.updatedAt, session.now) })
    .where(eq(statusChanges.id, change.id));
}

export async function removeStatusChange(session: Session, id: string): Promise<void> {
  await session.orm.delete(statusChanges).where(eq(statusChanges.id, id));
}

/** Rejects a new `date` for `change` that passes the approval or denial before or after it. */
export function assertDecisionOrder(
  field: string,
  date: CalendarDate,
  change: StatusChange,
  history: StatusChange[],
): void {
  if (date === change.changedOn) return;
  const decisions = history.filter(({ status, denialId }) => isApprovalStatus(status) || denialId);
  const index = decisions.indexOf(change);
  assertOnOrAfter(field, date, decisions[index - 1]?.changedOn ?? null);
  assertOnOrBefore(field, date, decisions[index + 1]?.changedOn ?? null);
}
