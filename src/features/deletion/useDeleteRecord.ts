import { deleteRecord } from '@/database/deletionBatch';
import { restoreBatch } from '@/database/deletionRestore';
import type { RecordKey } from '@/database/hierarchy';
import { RecordNotFoundError, type RecordType } from '@/domain/record';
import { useDatabaseMutation } from '@/features/common/useDatabaseMutation';
import { strings } from '@/i18n';
import { playWarningHaptic } from '@/ui/haptics';
import { useSnackbar } from '@/ui/SnackbarProvider';

/** The returned function offers Undo, and resolves to whether the record was deleted. */
export function useDeleteRecord(): (recordType: RecordType, id: string) => Promise<boolean> {
  const showSnackbar = useSnackbar();

  const deletion = useDatabaseMutation(
    (session, { recordType, id }: RecordKey) => deleteRecord(session, recordType, id),
    {
      onError(error) {
        // The second tap of a double tap finds no live record, and must not replace Undo.
        if (error instanceof RecordNotFoundError) return;
        showSnackbar({ message: strings.deletion.deleteFailed });
      },
    },
  );
  // Undo ignores the free caps: a user who is above a cap must be able to reverse a mistake.
  const undo = useDatabaseMutation(restoreBatch, {
    onError: () => showSnackbar({ message: strings.deletion.restore.failed }),
  });

  return async (recordType, id) => {
    const batchId = await deletion.mutateAsync({ recordType, id }).catch(() => null);
    if (batchId === null) return false;
    playWarningHaptic();
    showSnackbar({
      message: strings.deletion.deleted(strings.labels.recordType[recordType]),
      action: { label: strings.common.undo, onPress: () => undo.mutate(batchId) },
    });
    return true;
  };
}
