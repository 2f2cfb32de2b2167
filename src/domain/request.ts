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
import { REQUEST_STATUSES } from './requestStatus';

export const PLAN_TYPES = [
  'employer',
  'individual_aca',
  'medicare_advantage',
  'medicare_part_d',
  'original_medicare',
  'medicaid_managed_care',
  'medicaid_fee_for_service',
  'fehb',
  'tricare',
  'other',
] as const;
export type PlanType = (typeof PLAN_TYPES)[number];

export const approvalPeriodShape = {
  approvedFrom: optionalDateSchema,
  approvedUntil: optionalDateSchema,
};
export const checkApprovalPeriod = createDateOrderRule('approvedFrom', 'approvedUntil');

export const requestSchema = z
  .object({
    treatmentId: idSchema,
    insurer: shortTextSchema,
    planType: createOptionalEnumSchema(PLAN_TYPES),
    memberId: shortTextSchema,
    insurerPhone: shortTextSchema,
    submittedOn: optionalDateSchema,
    decisionDueOn: optionalDateSchema,
    status: z.enum(REQUEST_STATUSES),
    ...approvalPeriodShape,
    notes: longTextSchema,
    previousRequestId: optionalIdSchema,
  })
  .superRefine(checkApprovalPeriod);

/**
 * `changedOn` dates the status change that the form makes, if it makes one. `approvedOn` corrects
 * the decision date of the current approval.
 */
export const requestFormSchema = requestSchema.safeExtend({
  changedOn: optionalDateSchema,
  approvedOn: optionalDateSchema,
});

export type RequestFields = z.output<typeof requestSchema>;
export type RequestFormFields = z.output<typeof requestFormSchema>;
export type AuthorizationRequest = RequestFields & RecordMetadata;
export type ApprovalPeriod = Pick<RequestFields, 'approvedFrom' | 'approvedUntil'>;
export type PlanDetails = Pick<RequestFields, 'insurer' | 'planType' | 'memberId' | 'insurerPhone'>;

export function getPlanDetails(request: PlanDetails): PlanDetails {
  const { insurer, planType, memberId, insurerPhone } = request;
  return { insurer, planType, memberId, insurerPhone };
}

export const EMPTY_PLAN_DETAILS: PlanDetails = {
  insurer: null,
  planType: null,
  memberId: null,
  insurerPhone: null,
};
