import * as z from 'zod';

import { DEADLINE_KINDS } from './deadline';
import { dateSchema, idSchema, instantSchema } from './fieldSchemas';
import { OWNER_TYPES, type RecordMetadata } from './record';

export const reminderSchema = z.object({
  ownerType: z.enum(OWNER_TYPES),
  ownerId: idSchema,
  deadlineKind: z.enum(DEADLINE_KINDS),
  dueOn: dateSchema,
  leadDays: z.literal([0, 1, 3, 7, 14, 30]),
  fireAt: instantSchema,
  active: z.boolean(),
});

export type ReminderFields = z.output<typeof reminderSchema> & { notificationId: string | null };
export type LeadDays = ReminderFields['leadDays'];
export type Reminder = ReminderFields & RecordMetadata;
