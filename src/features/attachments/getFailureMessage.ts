import { strings } from '@/i18n';

import { AttachmentError } from './AttachmentError';

/** Names the cause of `error` where it is known. */
export function getFailureMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof AttachmentError
    ? strings.attachments.errors[error.reason]
    : fallbackMessage;
}
