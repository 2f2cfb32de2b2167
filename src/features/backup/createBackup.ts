import { readArchive } from '@/database/archiveExport';
import { listStoredAttachments } from '@/database/archiveFiles';
import type { Dependencies } from '@/database/dependencies';
import { createFileName } from '@/domain/fileName';
import { encodeArchive } from '@/features/archive/encodeArchive';
import { createProgressCounter, type TaskOptions } from '@/features/archive/progress';
import { removeFiles } from '@/features/attachments/runWithFileCleanup';
import { strings } from '@/i18n';
import { getToday } from '@/services/clock';
import { updateSettings } from '@/services/settings';
import type { SharedFile } from '@/services/shareSheet';

import { ARCHIVE_ENTRY_NAME, getFileEntryName, getTextEntryName } from './backupLayout';
import { assertFreeSpace, runWithReader, runWithWriter } from './fileAccess';
import { createMemorySource } from './zip/byteSource';
import { createZipWriter } from './zip/createZipWriter';

type BackupDependencies = Pick<Dependencies, 'clock' | 'database' | 'fileStore' | 'keyValueStore'>;

export interface Backup extends SharedFile {
  /** The attachments that the backup holds without their file. */
  missingFileCount: number;
}

async function readBackupContent({ database, fileStore }: BackupDependencies) {
  const { archive, attachments } = await database.read(async (session) => ({
    archive: await readArchive(session),
    attachments: await listStoredAttachments(session),
  }));

  const files = [];
  for (const attachment of attachments) {
    if (!attachment.localPath) continue;
    const uri = fileStore.getStoredUri(attachment.localPath);
    const size = await fileStore.getSize(uri);
    if (size !== null) files.push({ ...attachment, uri, size });
  }
  const missingFileCount = archive.attachments.length - files.length;
  return { archiveBytes: encodeArchive(archive), files, missingFileCount };
}

/** Writes a temporary ZIP file and records the date. A failure or a cancellation leaves neither. */
export async function createBackup(
  dependencies: BackupDependencies,
  options: TaskOptions = {},
): Promise<Backup> {
  const { clock, fileStore, keyValueStore } = dependencies;
  const now = clock.getNow();
  options.onProgress?.(0);
  const { archiveBytes, files, missingFileCount } = await readBackupContent(dependencies);
  const byteCount = files.reduce((total, { size }) => total + size, archiveBytes.length);
  await assertFreeSpace(fileStore, byteCount);

  const advanceProgress = createProgressCounter(byteCount, options);
  const countChunk = (chunk: Uint8Array) => advanceProgress(chunk.length);
  const fileName = createFileName(strings.backup.fileTitle, 'zip', getToday(clock));
  const uri = fileStore.createTemporaryUri(fileName);

  try {
    await runWithWriter(fileStore, uri, async (writer) => {
      const zip = createZipWriter(writer.write, now);
      await zip.addEntry(ARCHIVE_ENTRY_NAME, createMemorySource(archiveBytes), countChunk);
      for (const file of files) {
        await runWithReader(fileStore, file.uri, (reader) =>
          zip.addEntry(getFileEntryName(file), reader, countChunk),
        );
        if (file.recognizedText === null) continue;
        const textBytes = new TextEncoder().encode(file.recognizedText);
        await zip.addEntry(getTextEntryName(file.id), createMemorySource(textBytes));
      }
      await zip.finish();
    });
    await updateSettings(keyValueStore, { lastBackupAt: now.toISOString() });
  } catch (error) {
    await removeFiles(fileStore, [uri]);
    throw error;
  }
  return { uri, mimeType: 'application/zip', missingFileCount };
}
