import {
  type AttachmentMimeType,
  detectFileType,
  MAX_ATTACHMENT_BYTES,
  SIGNATURE_BYTE_COUNT,
} from '@/domain/fileType';
import { countPdfPages } from '@/features/pdf/parsePdf';
import type { FileStore } from '@/services/fileStore';
import type { ImageEdits } from '@/services/imageEditor';
import type { Services } from '@/services/services';

import { AttachmentError } from './AttachmentError';
import type { FileCleanup } from './runWithFileCleanup';

type ImportServices = Pick<Services, 'fileStore' | 'imageEditor'>;

interface PreparedFile {
  uri: string;
  mimeType: AttachmentMimeType;
  bytes: number;
  pages: number | null;
}

const REDUCED_LONG_EDGE = 4000;

async function readSignature(fileStore: FileStore, uri: string) {
  const reader = await fileStore.openReader(uri);
  try {
    return { byteCount: reader.size, head: await reader.read(0, SIGNATURE_BYTE_COUNT) };
  } finally {
    await reader.close();
  }
}

async function encodeImage(
  { fileStore, imageEditor }: ImportServices,
  cleanup: FileCleanup,
  sourceUri: string,
  edits: ImageEdits,
): Promise<PreparedFile> {
  const { uri } = await imageEditor.edit(sourceUri, edits).catch((cause: unknown) => {
    throw new AttachmentError('unreadable_image', { cause });
  });
  const bytes = await fileStore.getSize(cleanup.always(uri));
  if (!bytes) throw new Error(`The edited image at uri "${uri}" is missing or empty`);
  return { uri, bytes, mimeType: edits.format === 'png' ? 'image/png' : 'image/jpeg', pages: 1 };
}

/** Checks the file at `uri` and resolves the temporary file to store: a PDF as it is, an image upright. */
export async function prepareImport(
  services: ImportServices,
  cleanup: FileCleanup,
  uri: string,
): Promise<PreparedFile> {
  const { byteCount, head } = await readSignature(services.fileStore, uri);
  if (byteCount === 0) throw new AttachmentError('empty');
  if (byteCount > MAX_ATTACHMENT_BYTES) throw new AttachmentError('too_large');
  const mimeType = detectFileType(head);
  if (!mimeType) throw new AttachmentError('unsupported');

  if (mimeType === 'application/pdf') {
    const pages = await countPdfPages(await services.fileStore.readBytes(uri));
    return { uri, mimeType, bytes: byteCount, pages };
  }

  // JPEG would turn a transparent background black, and black text with it.
  const format = mimeType === 'image/png' || mimeType === 'image/webp' ? 'png' : 'jpeg';
  const image = await encodeImage(services, cleanup, uri, { format });
  if (image.bytes <= MAX_ATTACHMENT_BYTES) return image;
  // Encoding a well-compressed file again can take it past the limit.
  return encodeImage(services, cleanup, uri, { format: 'jpeg', maxLongEdge: REDUCED_LONG_EDGE });
}
