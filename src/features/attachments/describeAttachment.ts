import { type Attachment, isImage } from '@/domain/attachment';
import { strings } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

function formatByteCount(byteCount: number): string {
  return byteCount < MEGABYTE
    ? strings.attachments.kilobytes(Math.ceil(byteCount / KILOBYTE))
    : strings.attachments.megabytes((byteCount / MEGABYTE).toFixed(1));
}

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
