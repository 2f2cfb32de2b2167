import { queuePageRecognition } from '@/database/attachmentRecognition';
import { type AttachmentFile, saveAttachment } from '@/database/attachments';
import { listScanPages, saveScanPages } from '@/database/attachmentScans';
import type { Session } from '@/database/database';
import type { Dependencies } from '@/database/dependencies';
import type { AttachmentTarget } from '@/domain/attachment';
import { MAX_ATTACHMENT_BYTES } from '@/domain/fileType';
import { AttachmentError } from '@/features/attachments/AttachmentError';
import {
  type FileCleanup,
  removeStoredFiles,
  runWithFileCleanup,
} from '@/features/attachments/runWithFileCleanup';
import { storeFile } from '@/features/attachments/storeFile';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';

import { joinFirstPages } from './joinFirstPages';
import { printScanPage } from './printScanPage';
import { splitIntoParts } from './splitIntoParts';

type ScanDependencies = Pick<
  Dependencies,
  'createId' | 'database' | 'fileStore' | 'imageEditor' | 'pdfPrinter'
>;

export interface SaveScanOptions {
  signal: AbortSignal;
  onProgress(printedPageCount: number): void;
  /** Called when one PDF would exceed the size limit. Resolving false cancels the save. */
  confirmParts(partCount: number): Promise<boolean>;
}

interface PrintedPage {
  imagePath: string;
  pdfUri: string;
  byteCount: number;
}

interface StoredPart {
  file: AttachmentFile;
  imagePaths: string[];
}

const THUMBNAIL_LONG_EDGE = 200;

async function storeThumbnail(
  dependencies: ScanDependencies,
  cleanup: FileCleanup,
  imagePath: string,
): Promise<string> {
  const imageUri = dependencies.fileStore.getStoredUri(imagePath);
  const { uri } = await dependencies.imageEditor.edit(imageUri, {
    maxLongEdge: THUMBNAIL_LONG_EDGE,
  });
  return storeFile(dependencies, cleanup, uri, 'jpg');
}

async function storePart(
  dependencies: ScanDependencies,
  cleanup: FileCleanup,
  pages: PrintedPage[],
): Promise<StoredPart> {
  const { fileStore } = dependencies;
  const pdfBytes = await joinFirstPages(
    fileStore,
    pages.map((page) => page.pdfUri),
  );
  if (pdfBytes.length > MAX_ATTACHMENT_BYTES) throw new AttachmentError('too_large');
  const temporaryUri = cleanup.always(fileStore.createTemporaryUri('scan.pdf'));
  await fileStore.write(temporaryUri, pdfBytes);

  const imagePaths = pages.map((page) => page.imagePath);
  const [firstImagePath] = imagePaths;
  const file = {
    mimeType: 'application/pdf',
    bytes: pdfBytes.length,
    pages: pages.length,
    localPath: await storeFile(dependencies, cleanup, temporaryUri, 'pdf'),
    thumbnailPath: firstImagePath
      ? await storeThumbnail(dependencies, cleanup, firstImagePath)
      : null,
  };
  return { file, imagePaths };
}

async function saveParts(
  session: Session,
  target: AttachmentTarget,
  parts: StoredPart[],
): Promise<void> {
  const name =
    target.ownerType === 'denial'
      ? strings.scan.denialLetterName
      : strings.scan.scanName(formatDate(session.today));

  for (const [index, { file, imagePaths }] of parts.entries()) {
    // Only the first part can take the position of a missing file.
    const partTarget = index === 0 ? target : { ...target, attachmentId: undefined };
    const partName = parts.length > 1 ? strings.scan.partName(name, index + 1, parts.length) : name;
    const attachmentId = await saveAttachment(session, partTarget, partName, file);
    await queuePageRecognition(session, { attachmentId, imagePaths });
  }
  await saveScanPages(session, target, []);
}

/**
 * Combines the unsaved pages of `target` into a PDF attachment, and resolves false if cancelled.
 * The pages are kept unless the save succeeds.
 */
export function saveScan(
  dependencies: ScanDependencies,
  target: AttachmentTarget,
  { signal, onProgress, confirmParts }: SaveScanOptions,
): Promise<boolean> {
  const { database, fileStore } = dependencies;
  return runWithFileCleanup(fileStore, async (cleanup) => {
    const pages = await database.read((session) => listScanPages(session, target));

    if (pages.length === 0) return false;

    const printedPages: PrintedPage[] = [];
    for (const { imagePath, imageSize } of pages) {
      const pdfUri = cleanup.always(
        await printScanPage(dependencies, fileStore.getStoredUri(imagePath), imageSize),
      );
      if (signal.aborted) return false;
      printedPages.push({ imagePath, pdfUri, byteCount: (await fileStore.getSize(pdfUri)) ?? 0 });
      onProgress(printedPages.length);
    }

    const pageGroups = splitIntoParts(printedPages, MAX_ATTACHMENT_BYTES);
    if (pageGroups.length > 1 && !(await confirmParts(pageGroups.length))) return false;

    const parts: StoredPart[] = [];
    for (const pageGroup of pageGroups)
      parts.push(await storePart(dependencies, cleanup, pageGroup));
    await database.write((session) => saveParts(session, target, parts));
    await removeStoredFiles(
      fileStore,
      pages.map((page) => page.photoPath),
    );
    return true;
  });
}
