import { useMutation } from '@tanstack/react-query';

import { deleteRecord } from '@/database/deletionBatch';
import type { RecordKey } from '@/database/hierarchy';
import { restoreBatch } from '@/database/deletionRestore';
import { RecordNotFoundError, type RecordType } from '@/domain/record';
import { useDependencies } from '@/features/common/DependenciesContext';
import { strings } from '@/i18n';
import { playWarningHaptic } from '@/ui/haptics';
import { useSnackbar } from '@/ui/SnackbarProvider';

/** The returned function offers Undo, and resolves to whether the record was deleted. */
export function useDeleteRecord(): (recordType: RecordType, id: string) => Promise<boolean> {
  const { database } = useDependencies();
  const showSnackbar = useSnackbar();

  const deletion = useMutation({
    mutationFn: ({ recordType, id }: RecordKey) =>
      database.write((session) => deleteRecord(session, recordType, id)),
  });
  // Undo ignores the free caps: a user who is above a cap must be able to reverse a mistake.
  const undo = useMutation({
    mutationFn: (batchId: string) => database.write((session) => restoreBatch(session, batchId)),
    onError: () => showSnackbar({ message: strings.deletion.restore.failed }),
  });

  return async (recordType, id) => {
    try {
      const batchId = await deletion.mutateAsync({ recordType, id });
      playWarningHaptic();
      showSnackbar({
        message: strings.deletion.deleted(strings.labels.recordType[recordType]),
        action: { label: strings.deletion.undo, onPress: () => undo.mutate(batchId) },
      });
      return true;
    } catch (error) {
      // The second tap of a double tap finds no live record, and must not replace Undo.
      if (!(error instanceof RecordNotFoundError)) {
        showSnackbar({ message: strings.deletion.deleteFailed });
      }
      return false;
    }
  };
}
