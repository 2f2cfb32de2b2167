import * as z from 'zod';

import { addCalendarDays, type CalendarDate, type Instant, toInstant } from './calendarDate';
import { DEADLINE_KINDS, type DeadlineKind } from './deadline';
import { dateSchema, idSchema, instantSchema } from './fieldSchemas';
import { OWNER_TYPES } from './record';

export const REMINDER_TIME = '09:00';

const STANDARD_LEAD_DAYS = [0, 1, 3, 7, 14] as const;
/** A renewal takes weeks, so an approval's end also offers 30 days. */
const APPROVAL_END_LEAD_DAYS = [...STANDARD_LEAD_DAYS, 30] as const;

export const reminderSchema = z.object({
  ownerType: z.enum(OWNER_TYPES),
  ownerId: idSchema,
  deadlineKind: z.enum(DEADLINE_KINDS),
  dueOn: dateSchema,
  leadDays: z.literal(APPROVAL_END_LEAD_DAYS),
  fireAt: instantSchema,
  active: z.boolean(),
});

export type ReminderFields = z.output<typeof reminderSchema> & { notificationId: string | null };
export type LeadDays = ReminderFields['leadDays'];

export interface FireTime {
  fireOn: CalendarDate;
  fireAt: Instant;
  isPast: boolean;
}

export function listLeadDays(kind: DeadlineKind): readonly LeadDays[] {
  return kind === 'approval_end' ? APPROVAL_END_LEAD_DAYS : STANDARD_LEAD_DAYS;
}

export function getFireTime(
  dueOn: CalendarDate,
  leadDays: LeadDays,
  { now, timeZone }: { now: Instant; timeZone: string },
): FireTime {
  const fireOn = addCalendarDays(dueOn, -leadDays);
  const fireAt = toInstant(fireOn, REMINDER_TIME, timeZone);
  return { fireOn, fireAt, isPast: fireAt <= now };
}

/** A request can own two deadlines, so the owner alone does not identify one. */
export function getDeadlineKey(deadline: { ownerId: string; kind: DeadlineKind }): string {
  return `${deadline.kind}:${deadline.ownerId}`;
}
