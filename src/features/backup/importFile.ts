import { setRestoredFile } from '@/database/archiveFiles';
import type { Dependencies } from '@/database/dependencies';
import { applyImportPlan, countWrites } from '@/features/archive/applyImportPlan';
import { type OutcomeCounts, planImport } from '@/features/archive/planImport';
import { scaleProgress, type TaskOptions } from '@/features/archive/progress';
import { removeStoredFiles } from '@/features/attachments/runWithFileCleanup';

import { getFileExtension } from './backupLayout';
import { extractFiles } from './extractFiles';
import { type FilePlan, planFiles } from './planFiles';
import { type ImportFile, readImportFile } from './readImportFile';

/** The share of the progress bar that extracting takes, when there are files to extract. */
const EXTRACTION_SHARE = 0.9;

export interface ImportPreview extends FilePlan {
  file: ImportFile;
  counts: OutcomeCounts;
  hasChanges: boolean;
}

/** Changes nothing. Throws `TransferError` if `file` does not fit the local records. */
export function previewImport(
  { database, fileStore }: Pick<Dependencies, 'database' | 'fileStore'>,
  file: ImportFile,
): Promise<ImportPreview> {
  return database.read(async (session) => {
    const plan = await planImport(session, file.archive);
    const filePlan = await planFiles(session, fileStore, plan.attachments, file.backupIndex);
    const changeCount =
      countWrites(plan) + plan.deletionBatchIds.length + filePlan.restorableFiles.length;
    return { ...filePlan, file, counts: plan.counts, hasChanges: changeCount > 0 };
  });
}

/**
 * Applies all of a previewed file or nothing. Files are stored before the transaction that refers
 * to them, so a killed process leaves only orphans, which the next launch removes.
 */
export async function applyImport(
  dependencies: Pick<Dependencies, 'createId' | 'database' | 'fileStore'>,
  { file, restorableFiles }: ImportPreview,
  options: TaskOptions = {},
): Promise<OutcomeCounts> {
  const { createId, database, fileStore } = dependencies;
  const files = restorableFiles.map((restorableFile) => ({
    ...restorableFile,
    localPath: `${createId()}.${getFileExtension(restorableFile.attachment.mimeType)}`,
  }));
  const extractionShare = files.length > 0 ? EXTRACTION_SHARE : 0;

  try {
    const extractionOptions = scaleProgress(options, 0, extractionShare);
    const fieldsById = await extractFiles(dependencies, file.uri, files, extractionOptions);

    return await database.write(async (session) => {
      // Planned again, because a background task can write between the preview and now.
      const plan = await planImport(session, file.archive);
      await applyImportPlan(session, plan, scaleProgress(options, extractionShare, 1));
      for (const [id, fields] of fieldsById) await setRestoredFile(session, id, fields);
      return plan.counts;
    });
  } catch (error) {
    await removeStoredFiles(
      fileStore,
      files.map(({ localPath }) => localPath),
    );
    throw error;
  }
}

/** Imports the archive or backup at `uri` without showing its preview, as scripts do. */
export async function importFile(
  dependencies: Pick<Dependencies, 'clock' | 'createId' | 'database' | 'fileStore'>,
  uri: string,
): Promise<ImportPreview> {
  const preview = await previewImport(dependencies, await readImportFile(dependencies, uri));
  await applyImport(dependencies, preview);
  return preview;
}
