import { useIsMutating, useMutation } from '@tanstack/react-query';

import type { AttachmentTarget } from '@/domain/attachment';
import { useDependencies } from '@/features/common/DependenciesContext';
import { strings } from '@/i18n';
import type { PickedFile } from '@/services/filePicker';
import { playSuccessHaptic } from '@/ui/haptics';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { attachFile } from './attachFile';
import { useTextRecognition } from './useTextRecognition';

const getMutationKey = (target: AttachmentTarget) => [
  'importFile',
  target.attachmentId ?? target.ownerId,
];

export function useImportFile(target: AttachmentTarget) {
  const dependencies = useDependencies();
  const showSnackbar = useSnackbar();
  const startTextRecognition = useTextRecognition();

  return useMutation({
    mutationKey: getMutationKey(target),
    mutationFn: (pickedFile: PickedFile) => attachFile(dependencies, target, pickedFile),
    onSuccess() {
      playSuccessHaptic();
      showSnackbar({ message: strings.attachments.attached });
      startTextRecognition();
    },
  });
}

export function useIsImporting(target: AttachmentTarget): boolean {
  return useIsMutating({ mutationKey: getMutationKey(target) }) > 0;
}
