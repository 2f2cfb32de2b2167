import { saveAttachment } from '@/database/attachments';
import type { Dependencies } from '@/database/dependencies';
import type { AttachmentTarget } from '@/domain/attachment';
import { FILE_EXTENSIONS } from '@/domain/fileType';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import type { PickedFile } from '@/services/filePicker';

import { prepareImport } from './prepareImport';
import { runWithFileCleanup } from './runWithFileCleanup';
import { storeFile } from './storeFile';

/**
 * Stores `pickedFile` and resolves the attachment's id. The picked copy is removed whatever the
 * outcome, and a failure leaves neither a record nor a file.
 */
export function attachFile(
  dependencies: Pick<Dependencies, 'createId' | 'database' | 'fileStore' | 'imageEditor'>,
  target: AttachmentTarget,
  pickedFile: PickedFile,
): Promise<string> {
  return runWithFileCleanup(dependencies.fileStore, async (cleanup) => {
    const { uri, ...file } = await prepareImport(
      dependencies,
      cleanup,
      cleanup.always(pickedFile.uri),
    );
    const localPath = await storeFile(dependencies, cleanup, uri, FILE_EXTENSIONS[file.mimeType]);

    return dependencies.database.write((session) => {
      const name =
        pickedFile.name?.trim() || strings.attachments.photoName(formatDate(session.today));
      return saveAttachment(session, target, name, { ...file, localPath, thumbnailPath: null });
    });
  });
}
