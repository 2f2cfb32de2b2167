import { readArchive } from '@/database/archiveExport';
import type { Dependencies } from '@/database/dependencies';
import { createFileName } from '@/domain/fileName';
import { encodeArchive } from '@/features/archive/encodeArchive';
import { removeFiles } from '@/features/attachments/runWithFileCleanup';
import { strings } from '@/i18n';
import { getToday } from '@/services/clock';

import { joinBlocks } from './markdown/markdownBlocks';

type ShareDependencies = Pick<Dependencies, 'clock' | 'fileStore' | 'shareSheet'>;

interface ExportedFile {
  title: string;
  extension: string;
  mimeType: string;
  content: Uint8Array | string;
}

async function shareContent(
  { clock, fileStore, shareSheet }: ShareDependencies,
  { title, extension, mimeType, content }: ExportedFile,
): Promise<void> {
  const uri = fileStore.createTemporaryUri(createFileName(title, extension, getToday(clock)));
  try {
    await fileStore.write(uri, content);
    await shareSheet.shareFile({ uri, mimeType });
  } catch (error) {
    await removeFiles(fileStore, [uri]);
    throw error;
  }
}

export async function shareArchive(
  dependencies: ShareDependencies & Pick<Dependencies, 'database'>,
): Promise<void> {
  await shareContent(dependencies, {
    title: strings.export.archiveFileTitle,
    extension: 'json',
    mimeType: 'application/json',
    content: encodeArchive(await dependencies.database.read(readArchive)),
  });
}

/** `treatmentName` is set when `blocks` cover one treatment. */
export function shareMarkdown(
  dependencies: ShareDependencies,
  blocks: readonly string[],
  treatmentName?: string,
): Promise<void> {
  return shareContent(dependencies, {
    title: treatmentName ?? strings.export.markdownFileTitle,
    extension: 'md',
    mimeType: 'text/markdown',
    content: joinBlocks(blocks),
  });
}
