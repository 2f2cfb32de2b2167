import { type Attachment, isImage } from '@/domain/attachment';
import { strings } from '@/i18n';
import { formatByteCount } from '@/i18n/formatByteCount';
import { joinDetails } from '@/i18n/joinDetails';

/** "PDF · 3 pages", or the size where there is no page count to show. */
export function describeAttachment(
  attachment: Pick<Attachment, 'mimeType' | 'pages' | 'bytes'>,
): string {
  const { mimeType, pages, bytes } = attachment;
  const text = strings.attachments;
  if (isImage(attachment)) return joinDetails(text.image, formatByteCount(bytes));
  const typeName = mimeType === 'application/pdf' ? text.pdf : text.file;
  return joinDetails(typeName, pages ? text.pageCount(pages) : formatByteCount(bytes));
}
