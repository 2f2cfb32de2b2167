import type { RequestDetail } from '@/database/requestDetail';
import { type Denial, getResultingStatus } from '@/domain/denial';
import { isApprovalStatus, isOutcomeStatus } from '@/domain/requestStatus';

/** True if `latestDenial` is the newest decision of the request, but its status is another. */
export function isStatusOutdated(
  { recordedStatus, history }: RequestDetail,
  latestDenial: Denial,
): boolean {
  if (!isApprovalStatus(recordedStatus)) return !isOutcomeStatus(recordedStatus);
  const isAfterHistory = history.every(({ changedOn }) => changedOn < latestDenial.decidedOn);
  return isAfterHistory && recordedStatus !== getResultingStatus(latestDenial);
}
