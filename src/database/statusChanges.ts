import { and, eq, isNull, type SQL } from 'drizzle-orm';

import { type CalendarDate, getNextInstant } from '@/domain/calendarDate';
import { assertDatesWithinLimit } from '@/domain/fieldSchemas';
import { isApprovalStatus } from '@/domain/requestStatus';
import type { StatusChange, StatusChangeFields } from '@/domain/statusChange';
import { assertOnOrAfter, assertOnOrBefore } from '@/domain/validation';

import type { Session } from './database';
import { createMetadata } from './records';
import { statusChanges } from './schema';

/** The changes that are not undone, for the `FROM` clause of raw SQL. */
export const LIVE_STATUS_CHANGES = '(SELECT * FROM status_changes WHERE undone_at IS NULL)';

export function selectLiveStatusChanges({ orm }: Session, condition: SQL) {
  return orm
    .select()
    .from(statusChanges)
    .where(and(isNull(statusChanges.undoneAt), condition));
}

/** Returns the live changes in the order in which they were recorded. A request has at least one. */
export async function listStatusChanges(
  session: Session,
  requestId: string,
): Promise<StatusChange[]> {
  const query = selectLiveStatusChanges(session, eq(statusChanges.requestId, requestId));
  return query.orderBy(statusChanges.createdAt, statusChanges.changedOn);
}

export async function appendStatusChange(
  session: Session,
  fields: Omit<StatusChangeFields, 'undoneAt'>,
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
