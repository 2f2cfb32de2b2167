import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { DeletedBatch } from '@/database/deletionList';
import { restoreBatchWithinCaps } from '@/database/deletionRestore';
import { CapReachedError } from '@/domain/caps';
import { useDependencies } from '@/features/common/DependenciesContext';
import { strings } from '@/i18n';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';
import { playSuccessHaptic } from '@/ui/haptics';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { getRecordTitle, listParentBatches } from './batchPresentation';

/** The returned function asks first if deleted parents among `batches` must be restored too. */
export function useRestoreBatch(batches: DeletedBatch[]): (batch: DeletedBatch) => Promise<void> {
  const { database } = useDependencies();
  const confirm = useConfirmationDialog();
  const showSnackbar = useSnackbar();
  const text = strings.deletion.restore;

  const restoration = useMutation({
    mutationFn: (batch: DeletedBatch) =>
      database.write((session) => restoreBatchWithinCaps(session, batch.id)),
    onSuccess(_result, { root }) {
      playSuccessHaptic();
      showSnackbar({ message: text.done(strings.labels.recordType[root.recordType]) });
    },
    onError(error) {
      if (error instanceof CapReachedError) {
        router.navigate({ pathname: '/pro', params: { cap: error.cap, action: 'restore' } });
      } else {
        showSnackbar({ message: text.failed });
      }
    },
  });

  return async (batch) => {
    const parentTitles = listParentBatches(batch, batches).map(({ root }) => getRecordTitle(root));
    if (parentTitles.length > 0) {
      const isConfirmed = await confirm({
        title: text.parentsTitle,
        message: text.parentsMessage(parentTitles),
        confirmLabel: text.parentsConfirm,
      });
      if (!isConfirmed) return;
    }
    restoration.mutate(batch);
  };
}
