import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { AttachmentFields } from '@/domain/attachment';

import type { Session } from './database';
import { getRecord } from './records';
import { attachments } from './schema';
import { createSearchText } from './searchText';

/** Returns `localPath` by attachment id. Includes deleted attachments. */
export async function readLocalPaths(session: Session): Promise<Map<string, string>> {
  const rows = await session.orm
    .select({ id: attachments.id, localPath: attachments.localPath })
    .from(attachments);
  return new Map(rows.flatMap(({ id, localPath }) => (localPath ? [[id, localPath]] : [])));
}

/** Returns the live attachments whose file is not missing. */
export async function listStoredAttachments(session: Session) {
  const { id, fileName, mimeType, bytes, localPath, recognizedText } = attachments;
  return session.orm
    .select({ id, fileName, mimeType, bytes, localPath, recognizedText })
    .from(attachments)
    .where(and(isNull(attachments.deletedAt), isNotNull(localPath)))
    .orderBy(id);
}

export type RestoredFileFields = Pick<
  AttachmentFields,
  'localPath' | 'recognizedText' | 'mimeType' | 'bytes' | 'pages'
>;

/** `updatedAt` stays, because getting a file back is not an edit. */
export async function setRestoredFile(
  session: Session,
  id: string,
  file: RestoredFileFields,
): Promise<void> {
  const attachment = await getRecord(session, 'attachment', id);
  await session.orm
    .update(attachments)
    .set({ ...file, searchText: createSearchText('attachment', { ...attachment, ...file }) })
    .where(eq(attachments.id, id));
}
