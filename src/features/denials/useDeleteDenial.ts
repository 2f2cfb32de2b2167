import type { RequestDetail } from '@/database/requestDetail';
import { undoLastStatusChange } from '@/database/requestStatus';
import { describeStatusUndo } from '@/features/common/describeStatusUndo';
import { useDatabaseMutation } from '@/features/common/useDatabaseMutation';
import { useDeleteRecord } from '@/features/deletion/useDeleteRecord';
import { strings } from '@/i18n';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';

/** Deleting the denial that set the request's status offers to undo that change. */
export function useDeleteDenial(detail: RequestDetail) {
  const { request, history } = detail;
  const deleteRecord = useDeleteRecord();
  const confirm = useConfirmationDialog();
  const undoStatus = useDatabaseMutation((session) => undoLastStatusChange(session, request.id));

  return async function deleteDenial(denialId: string): Promise<void> {
    const isDeleted = await deleteRecord('denial', denialId);
    const previousStatus = history.at(-2)?.status;
    if (!isDeleted || !previousStatus || history.at(-1)?.denialId !== denialId) return;

    const text = strings.denials.revertStatus;
    const isConfirmed = await confirm({
      title: text.title,
      message: describeStatusUndo(detail, previousStatus),
      confirmLabel: text.confirm,
      cancelLabel: text.cancel,
    });
    if (isConfirmed) undoStatus.mutate();
  };
}
