import type { AttachmentTarget } from '@/domain/attachment';
import { listPagePaths, type ScanPage, scanPagesSchema } from '@/domain/scanPage';

import type { Session } from './database';
import { findDraft, removeDraft, saveDraft } from './drafts';

const getRecordId = (target: AttachmentTarget) => target.attachmentId ?? target.ownerId;
const getDraftKey = (target: AttachmentTarget) => `scan:${getRecordId(target)}`;

/** Lists the pages of the unsaved scan for `target`. */
export async function listScanPages(
  session: Session,
  target: AttachmentTarget,
): Promise<ScanPage[]> {
  const draft = await findDraft(session, getDraftKey(target));
  return scanPagesSchema.safeParse(draft?.content).data ?? [];
}

export function saveScanPages(
  session: Session,
  target: AttachmentTarget,
  pages: ScanPage[],
): Promise<void> {
  const key = getDraftKey(target);
  if (pages.length === 0) return removeDraft(session, key);
  return saveDraft(session, {
    key,
    ownerId: getRecordId(target),
    content: pages,
    filePaths: listPagePaths(pages),
  });
}
