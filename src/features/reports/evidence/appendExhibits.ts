import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Dependencies } from '@/database/dependencies';
import type { Attachment } from '@/domain/attachment';
import { parsePdf } from '@/features/pdf/parsePdf';

import { layOutImageExhibit, layOutPdfExhibit } from '../pdf/layOutExhibit';

export interface Exhibit {
  attachment: Attachment;
  /** Starts at 1. */
  number: number;
  /** The number of exhibit pages that precede this exhibit. */
  pageOffset: number;
  pageCount: number;
}

export interface OmittedAttachment {
  attachment: Attachment;
  reason: 'missing' | 'unreadable';
}

export interface ExhibitIndex {
  exhibits: Exhibit[];
  omitted: OmittedAttachment[];
}

type ExhibitDependencies = Pick<Dependencies, 'fileStore' | 'imageEditor'>;

/** About 215 dots per inch on the page. */
const MAX_IMAGE_LONG_EDGE = 2000;

/** The image editor scales the image down and applies EXIF orientation, which PDF ignores. */
async function layOutImage(
  { fileStore, imageEditor }: ExhibitDependencies,
  uri: string,
  mimeType: string,
) {
  // JPEG would turn a transparent background black.
  const format = mimeType === 'image/png' ? 'png' : 'jpeg';
  const image = await imageEditor.edit(uri, { maxLongEdge: MAX_IMAGE_LONG_EDGE, format });
  try {
    return await layOutImageExhibit(await fileStore.readBytes(image.uri), format);
  } finally {
    await fileStore.remove(image.uri);
  }
}

async function layOutAttachment(
  dependencies: ExhibitDependencies,
  { localPath, mimeType }: Attachment,
): Promise<PDFDocument | OmittedAttachment['reason']> {
  const { fileStore } = dependencies;
  if (localPath === null) return 'missing';
  const uri = fileStore.getStoredUri(localPath);
  try {
    if ((await fileStore.getSize(uri)) === null) return 'missing';
    if (mimeType !== 'application/pdf') return await layOutImage(dependencies, uri, mimeType);
    const source = await parsePdf(await fileStore.readBytes(uri));
    return source ? await layOutPdfExhibit(source) : 'unreadable';
  } catch {
    return 'unreadable';
  }
}

/** Appends each readable attachment to the empty `packet`, with one source file open at a time. */
export async function appendExhibits(
  dependencies: ExhibitDependencies,
  packet: PDFDocument,
  attachments: Attachment[],
  onStart: (attachmentIndex: number) => void,
): Promise<ExhibitIndex> {
  const index: ExhibitIndex = { exhibits: [], omitted: [] };
  for (const [attachmentIndex, attachment] of attachments.entries()) {
    onStart(attachmentIndex);
    const result = await layOutAttachment(dependencies, attachment);
    if (typeof result === 'string') {
      index.omitted.push({ attachment, reason: result });
      continue;
    }
    const pages = await packet.copyPages(result, result.getPageIndices());
    index.exhibits.push({
      attachment,
      number: index.exhibits.length + 1,
      pageOffset: packet.getPageCount(),
      pageCount: pages.length,
    });
    for (const page of pages) packet.addPage(page);
  }
  return index;
}
