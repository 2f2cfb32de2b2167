import { readLocalPaths } from '@/database/archiveFiles';
import type { Session } from '@/database/database';
import type { ArchiveRecord } from '@/domain/archive';
import type { FileStore } from '@/services/fileStore';

import type { BackupIndex } from './backupLayout';
import type { ZipEntry } from './zip/listZipEntries';

export interface RestorableFile {
  attachment: ArchiveRecord<'attachments'>;
  fileEntry: ZipEntry;
  textEntry: ZipEntry | undefined;
}

export interface FilePlan {
  /** The files that the backup has and this phone lacks. A stored file is never replaced. */
  restorableFiles: RestorableFile[];
  /** The attachments whose file is in neither. */
  missingFileCount: number;
}

export async function planFiles(
  session: Session,
  fileStore: FileStore,
  attachments: readonly ArchiveRecord<'attachments'>[],
  backupIndex: BackupIndex | null,
): Promise<FilePlan> {
  const localPaths = await readLocalPaths(session);
  const storedPaths = new Set<string | undefined>(await fileStore.listStored());
  const lackingAttachments = attachments.filter(({ id }) => !storedPaths.has(localPaths.get(id)));

  const restorableFiles = lackingAttachments.flatMap((attachment) => {
    const fileEntry = backupIndex?.fileEntries.get(attachment.id);
    const textEntry = backupIndex?.textEntries.get(attachment.id);
    return fileEntry ? [{ attachment, fileEntry, textEntry }] : [];
  });
  return { restorableFiles, missingFileCount: lackingAttachments.length - restorableFiles.length };
}
