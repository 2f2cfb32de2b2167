import type { AttachmentSummary } from '@/database/attachments';
import { getDisplayName } from '@/domain/attachment';
import { createFileName } from '@/domain/fileName';
import { findFileExtension } from '@/domain/fileType';
import type { Services } from '@/services/services';

import { runWithFileCleanup } from './runWithFileCleanup';

/** Shares a copy under the attachment's own name. The copy stays until the next launch. */
export function shareAttachment(
  { fileStore, shareSheet }: Pick<Services, 'fileStore' | 'shareSheet'>,
  { fileName, mimeType }: AttachmentSummary,
  storedUri: string,
): Promise<void> {
  return runWithFileCleanup(fileStore, async (cleanup) => {
    const sharedName = createFileName(
      getDisplayName(fileName),
      findFileExtension(mimeType) ?? 'bin',
    );
    const uri = cleanup.onFailure(fileStore.createTemporaryUri(sharedName));
    await fileStore.copy(storedUri, uri);
    await shareSheet.shareFile({ uri, mimeType });
  });
}
