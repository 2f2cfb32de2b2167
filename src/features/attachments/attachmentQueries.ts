import { useQuery } from '@tanstack/react-query';

import { type AttachmentSummary, findAttachment, listAttachments } from '@/database/attachments';
import { listScanPages } from '@/database/attachmentScans';
import { getRecord } from '@/database/records';
import { type AttachmentTarget, isImage } from '@/domain/attachment';
import { RecordNotFoundError } from '@/domain/record';
import { useDependencies } from '@/features/common/DependenciesContext';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import type { FileStore } from '@/services/fileStore';

export interface LocatedAttachment extends AttachmentSummary {
  /** Null while the file is missing. */
  uri: string | null;
  thumbnailUri: string | null;
}

async function findStoredUri(
  fileStore: FileStore,
  localPath: string | null,
): Promise<string | null> {
  const isPresent = localPath && (await fileStore.getSize(fileStore.getStoredUri(localPath)));
  return isPresent ? fileStore.getStoredUri(localPath) : null;
}

async function locateFiles(
  fileStore: FileStore,
  attachment: AttachmentSummary,
): Promise<LocatedAttachment> {
  const uri = await findStoredUri(fileStore, attachment.localPath);
  const thumbnailUri = isImage(attachment)
    ? uri
    : await findStoredUri(fileStore, attachment.thumbnailPath);
  return { ...attachment, uri, thumbnailUri };
}

export function useAttachments(ownerId: string) {
  const { database, fileStore } = useDependencies();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'attachments', ownerId],
    async queryFn() {
      const attachments = await database.read((session) => listAttachments(session, ownerId));
      return Promise.all(attachments.map((attachment) => locateFiles(fileStore, attachment)));
    },
  });
}

export function useAttachment(attachmentId: string) {
  const { database, fileStore } = useDependencies();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'attachment', attachmentId],
    async queryFn() {
      const attachment = await database.read((session) => findAttachment(session, attachmentId));
      if (!attachment) throw new RecordNotFoundError('attachment', attachmentId);
      return locateFiles(fileStore, attachment);
    },
  });
}

export function useScanPages(target: AttachmentTarget) {
  return useDatabaseQuery(['scanPages', target], async (session) => {
    await getRecord(session, target.ownerType, target.ownerId);
    return listScanPages(session, target);
  });
}
