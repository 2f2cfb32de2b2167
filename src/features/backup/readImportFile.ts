import type { Dependencies } from '@/database/dependencies';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_MEGABYTES } from '@/domain/archive';
import type { ParsedArchive } from '@/features/archive/incomingRecord';
import { parseArchive } from '@/features/archive/parseArchive';
import { createProgressCounter, type TaskOptions } from '@/features/archive/progress';
import { TransferError } from '@/features/archive/TransferError';
import { strings } from '@/i18n';
import { getToday } from '@/services/clock';
import type { ChunkReader } from '@/services/fileStore';

import { type BackupIndex, indexBackupEntries } from './backupLayout';
import { runWithReader } from './fileAccess';
import { listZipEntries } from './zip/listZipEntries';
import { readZipEntryBytes } from './zip/readZipEntry';
import { hasZipSignature } from './zip/zipRecords';

export interface ImportFile {
  uri: string;
  archive: ParsedArchive;
  /** Null for a JSON archive. */
  backupIndex: BackupIndex | null;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    const text = new TextDecoder().decode(bytes);
    const endsInsideCharacter = text.indexOf('\uFFFD') === text.length - 1;
    const { damagedJson, notUtf8 } = strings.archive.errors;
    throw new TransferError(endsInsideCharacter ? damagedJson : notUtf8);
  }
}

async function readArchiveFile(reader: ChunkReader) {
  if (reader.size > MAX_ARCHIVE_BYTES) {
    throw new TransferError(strings.archive.errors.tooLarge(MAX_ARCHIVE_MEGABYTES));
  }
  return { text: decodeText(await reader.read(0, reader.size)), backupIndex: null };
}

async function readBackupFile(reader: ChunkReader, { signal }: TaskOptions) {
  const backupIndex = indexBackupEntries(await listZipEntries(reader));
  const { archiveEntry } = backupIndex;
  if (!archiveEntry) throw new TransferError(strings.backup.errors.noArchive);

  // Reports no progress, which belongs to parsing, but keeps Cancel working during the CRC.
  const advanceProgress = createProgressCounter(archiveEntry.size, { signal });
  const bytes = await readZipEntryBytes(reader, archiveEntry, MAX_ARCHIVE_BYTES, (chunk) =>
    advanceProgress(chunk.length),
  );
  return { text: decodeText(bytes), backupIndex };
}

/** Tells a backup from an archive by its content, and validates it. Throws `TransferError`. */
export async function readImportFile(
  { clock, fileStore }: Pick<Dependencies, 'clock' | 'fileStore'>,
  uri: string,
  options: TaskOptions = {},
): Promise<ImportFile> {
  const { text, backupIndex } = await runWithReader(fileStore, uri, async (reader) =>
    (await hasZipSignature(reader)) ? readBackupFile(reader, options) : readArchiveFile(reader),
  );
  const time = { now: clock.getNow().toISOString(), today: getToday(clock) };
  const archive = await parseArchive(text, time, options);
  return { uri, archive, backupIndex };
}
