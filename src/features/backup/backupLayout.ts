import { getDisplayName } from '@/domain/attachment';
import { createFileName } from '@/domain/fileName';
import { findFileExtension } from '@/domain/fileType';

import type { ZipEntry } from './zip/listZipEntries';

export const ARCHIVE_ENTRY_NAME = 'archive.json';
export const MAX_TEXT_ENTRY_BYTES = 10 * 1024 * 1024;

// Each pattern allows a leading directory, which appears when a user unzips and zips a backup.
const ARCHIVE_ENTRY = /^(?:[^/]+\/)?archive\.json$/;
const FILE_ENTRY = /^(?:[^/]+\/)?files\/([^/]+)\/[^./][^/]*$/;
const TEXT_ENTRY = /^(?:[^/]+\/)?text\/([^/]+)\.txt$/;

export interface BackupIndex {
  archiveEntry: ZipEntry | undefined;
  /** By attachment id. */
  fileEntries: Map<string, ZipEntry>;
  textEntries: Map<string, ZipEntry>;
}

export function getFileExtension(mimeType: string): string {
  return findFileExtension(mimeType) ?? 'bin';
}

export function getFileEntryName(attachment: { id: string; fileName: string; mimeType: string }) {
  const extension = getFileExtension(attachment.mimeType);
  return `files/${attachment.id}/${createFileName(getDisplayName(attachment.fileName), extension)}`;
}

export function getTextEntryName(attachmentId: string): string {
  return `text/${attachmentId}.txt`;
}

/** An entry name is only a lookup key and never becomes a path. Other entries are ignored. */
export function indexBackupEntries(entries: readonly ZipEntry[]): BackupIndex {
  function indexById(pattern: RegExp): Map<string, ZipEntry> {
    return new Map(
      entries.flatMap((entry) => {
        const id = pattern.exec(entry.name)?.[1];
        return id ? [[id, entry]] : [];
      }),
    );
  }

  return {
    archiveEntry: entries.find(({ name }) => ARCHIVE_ENTRY.test(name)),
    fileEntries: indexById(FILE_ENTRY),
    textEntries: indexById(TEXT_ENTRY),
  };
}
