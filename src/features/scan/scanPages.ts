import { listScanPages, saveScanPages } from '@/database/attachmentScans';
import type { Dependencies } from '@/database/dependencies';
import type { AttachmentTarget } from '@/domain/attachment';
import { FULL_CROP } from '@/domain/imageGeometry';
import { listPagePaths, type PageEdits, SCAN_LONG_EDGE, type ScanPage } from '@/domain/scanPage';
import {
  type FileCleanup,
  removeStoredFiles,
  runWithFileCleanup,
} from '@/features/attachments/runWithFileCleanup';
import { storeFile } from '@/features/attachments/storeFile';
import type { CameraHandle } from '@/services/camera';

type PageDependencies = Pick<Dependencies, 'createId' | 'database' | 'fileStore' | 'imageEditor'>;

const NO_EDITS: PageEdits = { rotation: 0, crop: FULL_CROP };

/** Saves the pages that `update` returns, then removes the files that they no longer use. */
async function updatePages(
  { database, fileStore }: PageDependencies,
  target: AttachmentTarget,
  update: (pages: ScanPage[]) => ScanPage[],
): Promise<void> {
  const unusedPaths = await database.write(async (session) => {
    const previousPages = await listScanPages(session, target);
    const pages = update(previousPages);
    await saveScanPages(session, target, pages);
    const usedPaths = new Set(listPagePaths(pages));
    return listPagePaths(previousPages).filter((path) => !usedPaths.has(path));
  });
  await removeStoredFiles(fileStore, unusedPaths);
}

async function renderPageImage(
  dependencies: PageDependencies,
  cleanup: FileCleanup,
  photoPath: string,
  edits: PageEdits,
) {
  const photoUri = dependencies.fileStore.getStoredUri(photoPath);
  const { uri, width, height } = await dependencies.imageEditor.edit(photoUri, {
    ...edits,
    maxLongEdge: SCAN_LONG_EDGE,
  });
  return {
    edits,
    imagePath: await storeFile(dependencies, cleanup, uri, 'jpg'),
    imageSize: { width, height },
  };
}

function replacePage(pages: ScanPage[], oldPage: ScanPage, newPage: ScanPage): ScanPage[] {
  return pages.map((page) => (page.photoPath === oldPage.photoPath ? newPage : page));
}

function omitPage(pages: ScanPage[], omittedPage: ScanPage): ScanPage[] {
  return pages.filter((page) => page.photoPath !== omittedPage.photoPath);
}

/** Takes a picture and keeps it as the last page, or instead of `retakenPage`. */
export function addScanPage(
  dependencies: PageDependencies,
  target: AttachmentTarget,
  camera: CameraHandle,
  retakenPage?: ScanPage,
): Promise<void> {
  return runWithFileCleanup(dependencies.fileStore, async (cleanup) => {
    const photoPath = await storeFile(dependencies, cleanup, await camera.takePicture(), 'jpg');
    const image = await renderPageImage(dependencies, cleanup, photoPath, NO_EDITS);
    const page = { ...image, photoPath, photoSize: image.imageSize };
    await updatePages(dependencies, target, (pages) =>
      retakenPage ? replacePage(pages, retakenPage, page) : [...pages, page],
    );
  });
}

export function editScanPage(
  dependencies: PageDependencies,
  target: AttachmentTarget,
  page: ScanPage,
  edits: PageEdits,
): Promise<void> {
  return runWithFileCleanup(dependencies.fileStore, async (cleanup) => {
    const image = await renderPageImage(dependencies, cleanup, page.photoPath, edits);
    await updatePages(dependencies, target, (pages) =>
      replacePage(pages, page, { ...page, ...image }),
    );
  });
}

export function moveScanPage(
  dependencies: PageDependencies,
  target: AttachmentTarget,
  fromIndex: number,
  toIndex: number,
): Promise<void> {
  return updatePages(dependencies, target, (pages) => {
    const page = pages[fromIndex];
    return page ? omitPage(pages, page).toSpliced(toIndex, 0, page) : pages;
  });
}

export function removeScanPage(
  dependencies: PageDependencies,
  target: AttachmentTarget,
  page: ScanPage,
): Promise<void> {
  return updatePages(dependencies, target, (pages) => omitPage(pages, page));
}

export function discardScan(
  dependencies: PageDependencies,
  target: AttachmentTarget,
): Promise<void> {
  return updatePages(dependencies, target, () => []);
}
