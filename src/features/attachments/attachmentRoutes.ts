import { router } from 'expo-router';

import type { AttachmentTarget } from '@/domain/attachment';

export function openAttachment(attachmentId: string): void {
  router.push(`/attachment/${attachmentId}`);
}

export function openScan({ ownerType, ownerId, attachmentId }: AttachmentTarget): void {
  const attachmentParameter = attachmentId ? `&attachmentId=${attachmentId}` : '';
  router.push(`/scan?ownerType=${ownerType}&ownerId=${ownerId}${attachmentParameter}`);
}
