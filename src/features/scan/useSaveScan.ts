import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { AttachmentTarget } from '@/domain/attachment';
import { getFailureMessage } from '@/features/attachments/getFailureMessage';
import { useTextRecognition } from '@/features/attachments/useTextRecognition';
import { useDependencies } from '@/features/common/DependenciesContext';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';
import { playSuccessHaptic } from '@/ui/haptics';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { saveScan } from './saveScan';

const text = strings.scan;

/** Saves the scan and leaves the screen. */
export function useSaveScan(target: AttachmentTarget) {
  const dependencies = useDependencies();
  const confirm = useConfirmationDialog();
  const showSnackbar = useSnackbar();
  const startTextRecognition = useTextRecognition();
  const [printedPageCount, setPrintedPageCount] = useState(0);

  function confirmParts(partCount: number) {
    return confirm({
      title: text.partsQuestion.title,
      message: text.partsQuestion.message(partCount),
      confirmLabel: text.partsQuestion.confirm(partCount),
      cancelLabel: text.partsQuestion.cancel,
    });
  }

  const mutation = useMutation({
    // A second tap waits for the first, and then finds no pages to save.
    scope: { id: 'saveScan' },
    mutationFn: ({ signal }: AbortController) =>
      saveScan(dependencies, target, { signal, confirmParts, onProgress: setPrintedPageCount }),
    onMutate: () => setPrintedPageCount(0),
    onSuccess(isSaved) {
      if (!isSaved) return;
      playSuccessHaptic();
      showSnackbar({ message: text.saving.saved });
      startTextRecognition();
      navigateBack();
    },
  });

  return {
    isSaving: mutation.isPending,
    isSaved: mutation.data === true,
    printedPageCount,
    errorMessage: mutation.isError ? getFailureMessage(mutation.error, text.saving.failed) : null,
    start: () => mutation.mutate(new AbortController()),
    cancel() {
      mutation.variables?.abort();
    },
  };
}
