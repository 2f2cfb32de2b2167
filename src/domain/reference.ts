import * as z from 'zod';

import { createRequiredTextSchema, idSchema, SHORT_TEXT_LIMIT } from './fieldSchemas';
import type { RecordMetadata } from './record';

export const REFERENCE_OWNER_TYPES = ['request', 'case', 'communication'] as const;
export type ReferenceOwnerType = (typeof REFERENCE_OWNER_TYPES)[number];

export const REFERENCE_VALUE_LIMIT = 64;

export const referenceSchema = z.object({
  ownerType: z.enum(REFERENCE_OWNER_TYPES),
  ownerId: idSchema,
  label: createRequiredTextSchema(SHORT_TEXT_LIMIT),
  value: createRequiredTextSchema(REFERENCE_VALUE_LIMIT),
});

export type ReferenceFields = z.output<typeof referenceSchema>;
export type ReferenceNumber = ReferenceFields & RecordMetadata;
