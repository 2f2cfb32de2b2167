import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  or,
  type SQL,
} from 'drizzle-orm';

import {
  type Attachment,
  type AttachmentFields,
  type AttachmentTarget,
  createAttachmentName,
} from '@/domain/attachment';

import type { Session } from './database';
import { getRecord, insertRecord, updateRecord } from './records';
import { attachments, denials, drafts } from './schema';

/** An attachment without its recognized text, which only search reads. */
export type AttachmentSummary = Omit<Attachment, 'recognizedText'>;

export type AttachmentFile = Pick<
  AttachmentFields,
  'mimeType' | 'bytes' | 'pages' | 'localPath' | 'thumbnailPath'
>;

const {
  recognizedText: _recognizedText,
  searchText: _searchText,
  ...summaryColumns
} = getTableColumns(attachments);

function listSummaries(session: Session, condition: SQL | undefined): Promise<AttachmentSummary[]> {
  return session.orm
    .select(summaryColumns)
    .from(attachments)
    .where(and(condition, isNull(attachments.deletedAt)))
    .orderBy(desc(attachments.addedAt), asc(attachments.fileName), asc(attachments.id));
}

export function listAttachments(session: Session, ownerId: string) {
  return listSummaries(session, eq(attachments.ownerId, ownerId));
}

/** Lists the attachments of a request and of its denials, except those whose file is missing. */
export function listRequestLetters(session: Session, requestId: string) {
  const denialIds = session.orm
    .select({ id: denials.id })
    .from(denials)
    .where(eq(denials.requestId, requestId));
  const hasOwner = or(eq(attachments.ownerId, requestId), inArray(attachments.ownerId, denialIds));
  return listSummaries(session, and(hasOwner, isNotNull(attachments.localPath)));
}

export async function findAttachment(
  session: Session,
  id: string,
): Promise<AttachmentSummary | null> {
  const [attachment] = await listSummaries(session, eq(attachments.id, id));
  return attachment ?? null;
}

/** Returns the id of the attachment. One that receives its file again keeps its own name. */
export async function saveAttachment(
  session: Session,
  { attachmentId, ownerType, ownerId }: AttachmentTarget,
  name: string,
  file: AttachmentFile,
): Promise<string> {
  if (attachmentId) {
    const { fileName } = await getRecord(session, 'attachment', attachmentId);
    await updateRecord(session, 'attachment', attachmentId, {
      ...file,
      fileName: createAttachmentName(fileName, file.mimeType),
      recognizedText: null,
    });
    return attachmentId;
  }
  return insertRecord(session, 'attachment', {
    ...file,
    ownerType,
    ownerId,
    fileName: createAttachmentName(name, file.mimeType),
    addedAt: session.now,
    recognizedText: null,
  });
}

export async function renameAttachment(session: Session, id: string, name: string): Promise<void> {
  const { mimeType } = await getRecord(session, 'attachment', id);
  await updateRecord(session, 'attachment', id, { fileName: createAttachmentName(name, mimeType) });
}

/** Lists the stored files that a record, a deleted record or a draft owns. */
export async function listOwnedPaths(session: Session): Promise<Set<string>> {
  const attachmentRows = await session.orm
    .select({ localPath: attachments.localPath, thumbnailPath: attachments.thumbnailPath })
    .from(attachments)
    .where(or(isNotNull(attachments.localPath), isNotNull(attachments.thumbnailPath)));
  const draftRows = await session.orm.select({ filePaths: drafts.filePaths }).from(drafts);

  const paths = [
    ...attachmentRows.flatMap((row) => [row.localPath, row.thumbnailPath]),
    ...draftRows.flatMap((row) => row.filePaths),
  ];
  return new Set(paths.filter((path) => path !== null));
}
