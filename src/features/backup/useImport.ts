import { useEffect } from 'react';

import type { Dependencies } from '@/database/dependencies';
import type { TaskOptions } from '@/features/archive/progress';
import { removeFiles } from '@/features/attachments/runWithFileCleanup';
import { useDependencies } from '@/features/common/DependenciesContext';
import { playSuccessHaptic } from '@/ui/haptics';

import { applyImport, type ImportPreview, previewImport } from './importFile';
import { readImportFile } from './readImportFile';
import { useCancellableTask } from './useCancellableTask';

// Android providers give JSON and ZIP files many MIME types, and a filter would hide some.
const PICKED_MIME_TYPES = ['*/*'];

/** Resolves null when the user closes the picker. */
async function pickAndPreview(
  dependencies: Dependencies,
  options: TaskOptions,
): Promise<ImportPreview | null> {
  const pickedFile = await dependencies.filePicker.pickDocument(PICKED_MIME_TYPES);
  if (!pickedFile) return null;
  options.onProgress?.(0);
  try {
    const file = await readImportFile(dependencies, pickedFile.uri, options);
    return await previewImport(dependencies, file);
  } catch (error) {
    await removeFiles(dependencies.fileStore, [pickedFile.uri]);
    throw error;
  }
}

export function useImport() {
  const dependencies = useDependencies();
  const reading = useCancellableTask((options) => pickAndPreview(dependencies, options));
  const preview = reading.result ?? null;
  const applying = useCancellableTask(async (options) => {
    options.onProgress?.(0);
    return preview && applyImport(dependencies, preview, options);
  });

  const { fileStore } = dependencies;
  const pickedUri = preview?.file.uri;
  useEffect(() => {
    if (pickedUri) return () => void removeFiles(fileStore, [pickedUri]);
  }, [fileStore, pickedUri]);

  return {
    reading,
    applying,
    preview,
    chooseFile() {
      applying.reset();
      reading.start();
    },
    confirmImport: () => applying.start(playSuccessHaptic),
  };
}
