import type { RequestDetail } from '@/database/requestDetail';
import { hasApproval, isApprovalStatus, type RecordedStatus } from '@/domain/requestStatus';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';

const text = strings.requests.status;

/** Says what undoing the last status change does to the status and to the approval period. */
export function describeStatusUndo(
  { request, recordedStatus, history }: RequestDetail,
  previousStatus: RecordedStatus,
): string {
  const label = strings.labels.requestStatus[previousStatus];
  if (request.approvedUntil && isApprovalStatus(recordedStatus)) {
    const endDate = formatDate(request.approvedUntil);
    // A request stores one approval period, so an overturn replaced that of the partial approval.
    if (isApprovalStatus(previousStatus)) return text.undoMessageWithPeriod(label, endDate);
    const wasApprovedBefore = hasApproval(history.slice(0, -1));
    if (!wasApprovedBefore) return text.undoMessageWithoutPeriod(label, endDate);
  }
  return previousStatus === recordedStatus
    ? text.undoMessageSameStatus(label)
    : text.undoMessage(label);
}
