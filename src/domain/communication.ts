import * as z from 'zod';

import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  optionalDateSchema,
  optionalIdSchema,
  optionalInstantSchema,
  SHORT_TEXT_LIMIT,
  shortTextSchema,
} from './fieldSchemas';
import type { RecordMetadata } from './record';

export const CHANNELS = ['phone', 'portal', 'letter', 'in_person', 'fax', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

export const communicationSchema = z.object({
  treatmentId: idSchema,
  requestId: optionalIdSchema,
  occurredAt: instantSchema,
  channel: z.enum(CHANNELS),
  party: createRequiredTextSchema(SHORT_TEXT_LIMIT),
  contactName: shortTextSchema,
  contactRole: shortTextSchema,
  contactPhone: shortTextSchema,
  summary: createRequiredTextSchema(5000),
  followUpOn: optionalDateSchema,
  followUpCompletedAt: optionalInstantSchema,
});

export type CommunicationFields = z.output<typeof communicationSchema>;
export type Communication = CommunicationFields & RecordMetadata;
