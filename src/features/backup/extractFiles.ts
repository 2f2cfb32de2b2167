import type { RestoredFileFields } from '@/database/archiveFiles';
import type { Dependencies } from '@/database/dependencies';
import { removeNullCharacters } from '@/domain/fieldSchemas';
import { MAX_ATTACHMENT_BYTES } from '@/domain/fileType';
import { createProgressCounter, type TaskOptions } from '@/features/archive/progress';
import type { ChunkReader } from '@/services/fileStore';

import { MAX_TEXT_ENTRY_BYTES } from './backupLayout';
import { assertFreeSpace, runWithReader, runWithWriter } from './fileAccess';
import type { RestorableFile } from './planFiles';
import type { ZipEntry } from './zip/listZipEntries';
import { readZipEntry, readZipEntryBytes } from './zip/readZipEntry';

async function readRecognizedText(reader: ChunkReader, entry: ZipEntry): Promise<string> {
  const bytes = await readZipEntryBytes(reader, entry, MAX_TEXT_ENTRY_BYTES);
  return removeNullCharacters(new TextDecoder().decode(bytes));
}

/**
 * Streams each file of the backup at `backupUri` to its `localPath`, and returns the fields to
 * store by attachment id. The caller removes the files if this or a later step fails.
 */
export async function extractFiles(
  { fileStore }: Pick<Dependencies, 'fileStore'>,
  backupUri: string,
  files: readonly (RestorableFile & { localPath: string })[],
  options: TaskOptions,
): Promise<Map<string, RestoredFileFields>> {
  const byteCount = files.reduce((total, { fileEntry }) => total + fileEntry.size, 0);
  await assertFreeSpace(fileStore, byteCount);
  const advanceProgress = createProgressCounter(byteCount, options);
  const fieldsById = new Map<string, RestoredFileFields>();

  await runWithReader(fileStore, backupUri, async (reader) => {
    for (const { attachment, fileEntry, textEntry, localPath } of files) {
      await runWithWriter(fileStore, fileStore.getStoredUri(localPath), (writer) =>
        readZipEntry(reader, fileEntry, MAX_ATTACHMENT_BYTES, async (chunk) => {
          await writer.write(chunk);
          await advanceProgress(chunk.length);
        }),
      );
      const { id, mimeType, bytes, pages } = attachment;
      const recognizedText = textEntry ? await readRecognizedText(reader, textEntry) : null;
      fieldsById.set(id, { localPath, recognizedText, mimeType, bytes, pages });
    }
  });
  return fieldsById;
}
