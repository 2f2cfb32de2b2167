import * as z from 'zod';

import {
  createDateOrderRule,
  dateSchema,
  idSchema,
  LONG_TEXT_LIMIT,
  optionalDateSchema,
  optionalInstantSchema,
  removeNullCharacters,
} from './fieldSchemas';
import type { RecordMetadata } from './record';
import { approvalPeriodShape, checkApprovalPeriod } from './request';
import type { RecordedStatus } from './requestStatus';

export const DENIAL_REASONS = [
  'not_medically_necessary',
  'non_formulary',
  'step_therapy_required',
  'quantity_limit',
  'missing_information',
  'out_of_network',
  'other',
] as const;
export type DenialReason = (typeof DENIAL_REASONS)[number];

export const denialSchema = z
  .object({
    requestId: idSchema,
    reasonCategory: z.enum(DENIAL_REASONS),
    // Not trimmed: the wording is kept verbatim.
    originalWording: z
      .string()
      .overwrite(removeNullCharacters)
      .max(LONG_TEXT_LIMIT)
      .nullish()
      .transform((text) => text ?? ''),
    decidedOn: dateSchema,
    appealDeadline: optionalDateSchema,
    isPartial: z
      .boolean()
      .nullish()
      .transform((value) => value ?? false),
    appealWaivedAt: optionalInstantSchema,
  })
  .superRefine(createDateOrderRule('decidedOn', 'appealDeadline'));

/** `isEarlier` keeps the request's status. The approval period applies to a partial denial. */
export const denialFormSchema = denialSchema
  .safeExtend({ isEarlier: z.boolean(), ...approvalPeriodShape })
  .superRefine(checkApprovalPeriod);

export type DenialFields = z.output<typeof denialSchema>;
export type DenialFormFields = z.output<typeof denialFormSchema>;
export type Denial = DenialFields & RecordMetadata;

export function getResultingStatus({ isPartial }: DenialFields): RecordedStatus {
  return isPartial ? 'partially_approved' : 'denied';
}
