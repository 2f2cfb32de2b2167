import { and, eq } from 'drizzle-orm';

import type { OpenDeadline } from '@/domain/deadline';
import {
  type FireTime,
  getDeadlineKey,
  getFireTime,
  type LeadDays,
  type ReminderFields,
} from '@/domain/reminder';

import type { Session } from './database';
import { listOpenDeadlines } from './openDeadlines';
import { createMetadata } from './records';
import { reminders } from './schema';

export interface ReminderKey {
  deadline: Pick<OpenDeadline, 'ownerId' | 'kind'>;
  leadDays: LeadDays;
}

/** A reminder whose deadline is open. Its fire time follows the current due date and time zone. */
export interface OpenReminder extends FireTime {
  id: string;
  deadline: OpenDeadline;
  leadDays: LeadDays;
  active: boolean;
}

/** The columns that mirror the operating system's schedule. */
export type ReminderState = Pick<ReminderFields, 'dueOn' | 'fireAt' | 'active' | 'notificationId'>;

function matchReminder({ deadline, leadDays }: ReminderKey) {
  return and(
    eq(reminders.ownerId, deadline.ownerId),
    eq(reminders.deadlineKind, deadline.kind),
    eq(reminders.leadDays, leadDays),
  );
}

/** Returns the reminders of open deadlines, earliest `fireAt` first. */
export async function listOpenReminders(session: Session): Promise<OpenReminder[]> {
  // An import can add a second row for the same key. Grouping keeps one.
  const rows = await session.orm
    .select()
    .from(reminders)
    .groupBy(reminders.ownerId, reminders.deadlineKind, reminders.leadDays);
  if (rows.length === 0) return [];

  const deadlines = await listOpenDeadlines(session);
  const deadlinesByKey = new Map(deadlines.map((deadline) => [getDeadlineKey(deadline), deadline]));
  return rows
    .flatMap(({ id, ownerId, deadlineKind, leadDays, active }) => {
      const deadline = deadlinesByKey.get(getDeadlineKey({ ownerId, kind: deadlineKind }));
      if (!deadline) return [];
      return { id, deadline, leadDays, active, ...getFireTime(deadline.dueOn, leadDays, session) };
    })
    .sort((a, b) => Date.parse(a.fireAt) - Date.parse(b.fireAt));
}

/** Saves the reminder as inactive, unless it exists. Throws for a closed deadline or a past time. */
export async function createReminder(session: Session, key: ReminderKey): Promise<void> {
  const { ownerId, kind } = key.deadline;
  const ownerDeadlines = await listOpenDeadlines(session, { ownerId });
  const deadline = ownerDeadlines.find((candidate) => candidate.kind === kind);
  if (!deadline) throw new Error(`Owner "${ownerId}" has no open ${kind} deadline`);

  const { fireAt, isPast } = getFireTime(deadline.dueOn, key.leadDays, session);
  if (isPast) throw new Error(`fireAt ${fireAt} is not after ${session.now}`);

  if ((await session.orm.$count(reminders, matchReminder(key))) > 0) return;
  await session.orm.insert(reminders).values({
    ...createMetadata(session),
    ownerType: deadline.ownerType,
    ownerId,
    deadlineKind: kind,
    dueOn: deadline.dueOn,
    leadDays: key.leadDays,
    fireAt,
    active: false,
  });
}

export async function deleteReminder(session: Session, key: ReminderKey): Promise<void> {
  await session.orm.delete(reminders).where(matchReminder(key));
}

/**
 * A reminder that `statesById` omits becomes inactive. `updatedAt` stays, because the state is
 * derived and must not win an import merge.
 */
export async function saveReminderStates(
  session: Session,
  statesById: Map<string, ReminderState>,
): Promise<void> {
  for (const row of await session.orm.select().from(reminders)) {
    const state = statesById.get(row.id) ?? { ...row, active: false, notificationId: null };
    const { dueOn, fireAt, active, notificationId } = state;
    const isUnchanged =
      dueOn === row.dueOn &&
      fireAt === row.fireAt &&
      active === row.active &&
      notificationId === row.notificationId;
    if (isUnchanged) continue;
    await session.orm
      .update(reminders)
      .set({ dueOn, fireAt, active, notificationId })
      .where(eq(reminders.id, row.id));
  }
}
