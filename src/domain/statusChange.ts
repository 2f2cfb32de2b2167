import * as z from 'zod';

import { dateSchema, idSchema, optionalIdSchema, optionalInstantSchema } from './fieldSchemas';
import type { RecordMetadata } from './record';
import { approvalPeriodShape, checkApprovalPeriod } from './request';
import { isApprovalStatus, RECORDED_STATUSES } from './requestStatus';

export const statusChangeSchema = z.object({
  requestId: idSchema,
  status: z.enum(RECORDED_STATUSES),
  changedOn: dateSchema,
  denialId: optionalIdSchema,
  /** An undone change is kept so that a merge can tell it from an unknown one. */
  undoneAt: optionalInstantSchema,
});

export const statusFormSchema = statusChangeSchema
  .pick({ status: true, changedOn: true })
  .extend(approvalPeriodShape)
  .superRefine(checkApprovalPeriod);

export type StatusChangeFields = z.output<typeof statusChangeSchema>;
export type StatusFormFields = z.output<typeof statusFormSchema>;
export type StatusChange = StatusChangeFields & RecordMetadata;

export function isLiveChange({ undoneAt }: StatusChange): boolean {
  return undoneAt === null;
}

/** Returns the current approval, unless a partial denial caused it and therefore dates it. */
export function findEditableApproval(history: StatusChange[]): StatusChange | undefined {
  const lastChange = history.at(-1);
  return lastChange && isApprovalStatus(lastChange.status) && !lastChange.denialId
    ? lastChange
    : undefined;
}
