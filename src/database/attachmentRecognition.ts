import { and, eq, isNotNull, isNull, like } from 'drizzle-orm';

import type { Session } from './database';
import { findDraft, removeDraft, saveDraft } from './drafts';
import { attachments, drafts } from './schema';
import { createSearchText } from './searchText';

export interface RecognitionJob {
  attachmentId: string;
  /** Stored images to read, in page order. */
  imagePaths: string[];
}

const DRAFT_KEY_PREFIX = 'recognition:';

/** Keeps the page images of a saved scan in a draft until their text is saved. */
export function queuePageRecognition(
  session: Session,
  { attachmentId, imagePaths }: RecognitionJob,
) {
  return saveDraft(session, {
    key: DRAFT_KEY_PREFIX + attachmentId,
    ownerId: attachmentId,
    content: {},
    filePaths: imagePaths,
  });
}

/** Lists the saved scans and the imported images whose recognition has not been attempted. */
export async function listRecognitionJobs(session: Session): Promise<RecognitionJob[]> {
  const scans = await session.orm
    .select({ key: drafts.key, filePaths: drafts.filePaths })
    .from(drafts)
    .where(like(drafts.key, `${DRAFT_KEY_PREFIX}%`))
    .orderBy(drafts.updatedAt);
  const images = await session.orm
    .select({ id: attachments.id, localPath: attachments.localPath })
    .from(attachments)
    .where(
      and(
        like(attachments.mimeType, 'image/%'),
        isNotNull(attachments.localPath),
        isNull(attachments.recognizedText),
      ),
    );

  return [
    ...scans.map(({ key, filePaths }) => ({
      attachmentId: key.slice(DRAFT_KEY_PREFIX.length),
      imagePaths: filePaths,
    })),
    ...images.map(({ id, localPath }) => ({
      attachmentId: id,
      imagePaths: localPath ? [localPath] : [],
    })),
  ];
}

/**
 * Ends the job, and returns the page images that nothing owns any more. `updatedAt` stays as it
 * is: recognition is not an edit, and must not win over an archive.
 */
export async function saveRecognizedText(
  session: Session,
  attachmentId: string,
  recognizedText: string,
): Promise<string[]> {
  const hasId = eq(attachments.id, attachmentId);
  const attachment = await session.orm
    .select({ fileName: attachments.fileName })
    .from(attachments)
    .where(hasId)
    .get();
  if (attachment) {
    const searchText = createSearchText('attachment', { ...attachment, recognizedText });
    await session.orm.update(attachments).set({ recognizedText, searchText }).where(hasId);
  }

  const draftKey = DRAFT_KEY_PREFIX + attachmentId;
  const draft = await findDraft(session, draftKey);
  await removeDraft(session, draftKey);
  return draft?.filePaths ?? [];
}
