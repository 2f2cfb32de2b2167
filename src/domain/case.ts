import * as z from 'zod';

import {
  createDateOrderRule,
  createOptionalEnumSchema,
  idSchema,
  longTextSchema,
  optionalDateSchema,
  optionalIdSchema,
  shortTextSchema,
} from './fieldSchemas';
import type { RecordMetadata } from './record';

export const CASE_TYPES = ['appeal', 'step_therapy', 'complaint'] as const;
export type CaseType = (typeof CASE_TYPES)[number];

export const CASE_LEVELS = ['internal_1', 'internal_2', 'external', 'other'] as const;
export type CaseLevel = (typeof CASE_LEVELS)[number];

export const CASE_OUTCOMES = ['open', 'won', 'lost', 'withdrawn'] as const;
export type CaseOutcome = (typeof CASE_OUTCOMES)[number];

export const caseSchema = z
  .object({
    requestId: idSchema,
    denialId: optionalIdSchema,
    type: z.enum(CASE_TYPES),
    level: createOptionalEnumSchema(CASE_LEVELS),
    filedOn: optionalDateSchema,
    deliveryMethod: shortTextSchema,
    dueOn: optionalDateSchema,
    outcome: z.enum(CASE_OUTCOMES),
    decidedOn: optionalDateSchema,
    stepDrug: shortTextSchema,
    trialStart: optionalDateSchema,
    trialEnd: optionalDateSchema,
    stepResult: longTextSchema,
    notes: longTextSchema,
  })
  .superRefine(createDateOrderRule('trialStart', 'trialEnd'))
  .superRefine(createDateOrderRule('filedOn', 'decidedOn'));

export type CaseFields = z.output<typeof caseSchema>;
export type Case = CaseFields & RecordMetadata;

/** Empties the fields that the form hides for the case's type and outcome. */
export function clearInapplicableFields(fields: CaseFields): CaseFields {
  return {
    ...fields,
    ...(fields.type !== 'appeal' && { denialId: null }),
    ...(fields.outcome === 'open' && { decidedOn: null }),
    ...(fields.type !== 'step_therapy' && {
      stepDrug: null,
      trialStart: null,
      trialEnd: null,
      stepResult: null,
    }),
  };
}

/** Step therapy is in progress during its trial, and waits for filing only with a due date. */
export function isAwaitingFiling({ type, outcome, filedOn, dueOn }: CaseFields): boolean {
  return outcome === 'open' && !filedOn && (type !== 'step_therapy' || dueOn !== null);
}
