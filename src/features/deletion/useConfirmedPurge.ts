import { useMutation } from '@tanstack/react-query';

import { strings } from '@/i18n';
import type { ConfirmationRequest } from '@/ui/ConfirmationDialog';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';
import { playWarningHaptic } from '@/ui/haptics';
import { useSnackbar } from '@/ui/SnackbarProvider';

import type { PurgeOutcome } from './purgeRecords';

type Purge = () => Promise<PurgeOutcome>;

/** Asks before an irreversible deletion, runs it and reports its outcome. */
export function useConfirmedPurge(successMessage: string) {
  const confirm = useConfirmationDialog();
  const showSnackbar = useSnackbar();

  const { mutate, isPending } = useMutation({
    mutationFn: (purge: Purge) => purge(),
    onSuccess(outcome) {
      playWarningHaptic();
      showSnackbar({
        message: outcome === 'complete' ? successMessage : strings.deletion.filesRemain,
      });
    },
    onError: () => showSnackbar({ message: strings.deletion.deleteFailed }),
  });

  async function confirmPurge(question: ConfirmationRequest, purge: Purge): Promise<void> {
    if (await confirm({ ...question, isDestructive: true })) mutate(purge);
  }

  return { confirmPurge, isPending };
}
