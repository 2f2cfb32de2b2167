import * as z from 'zod';

import { createRequiredTextSchema, longTextSchema, shortTextSchema } from './fieldSchemas';
import type { RecordMetadata } from './record';

export const TREATMENT_KINDS = ['drug', 'procedure', 'device', 'imaging', 'other'] as const;
export type TreatmentKind = (typeof TREATMENT_KINDS)[number];

export const treatmentSchema = z.object({
  name: createRequiredTextSchema(120),
  kind: z.enum(TREATMENT_KINDS),
  patientName: shortTextSchema,
  prescriber: shortTextSchema,
  notes: longTextSchema,
});

export type TreatmentFields = z.output<typeof treatmentSchema>;
export type Treatment = TreatmentFields & RecordMetadata;
