import { useMutation } from '@tanstack/react-query';

import type { AttachmentTarget } from '@/domain/attachment';
import type { PageEdits, ScanPage } from '@/domain/scanPage';
import { useScanPages } from '@/features/attachments/attachmentQueries';
import { getFailureMessage } from '@/features/attachments/getFailureMessage';
import { useDependencies } from '@/features/common/DependenciesContext';
import { strings } from '@/i18n';
import type { CameraHandle } from '@/services/camera';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { addScanPage, discardScan, editScanPage, moveScanPage, removeScanPage } from './scanPages';

/** Each action resolves whether it succeeded, once the pages have been loaded again. */
export function usePageActions(target: AttachmentTarget) {
  const dependencies = useDependencies();
  const showSnackbar = useSnackbar();
  const { refetch } = useScanPages(target);
  const mutation = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    // Without the wait, a second tap could edit the page as it was before the first.
    onSuccess: () => refetch(),
  });

  async function runAction(action: () => Promise<void>, failureMessage = strings.scan.editFailed) {
    try {
      await mutation.mutateAsync(action);
      return true;
    } catch (error) {
      showSnackbar({ message: getFailureMessage(error, failureMessage) });
      return false;
    }
  }

  return {
    isBusy: mutation.isPending,
    capture: (camera: CameraHandle, retakenPage?: ScanPage) =>
      runAction(
        () => addScanPage(dependencies, target, camera, retakenPage),
        strings.scan.camera.captureFailed,
      ),
    edit: (page: ScanPage, edits: PageEdits) =>
      runAction(() => editScanPage(dependencies, target, page, edits)),
    move: (fromIndex: number, toIndex: number) =>
      runAction(() => moveScanPage(dependencies, target, fromIndex, toIndex)),
    remove: (page: ScanPage) => runAction(() => removeScanPage(dependencies, target, page)),
    discard: () => runAction(() => discardScan(dependencies, target)),
  };
}

export type PageActions = ReturnType<typeof usePageActions>;
