import { randomUUID } from 'node:crypto';

import { listScanPages } from '@/database/attachmentScans';
import { attachments } from '@/database/schema';
import type { AttachmentTarget } from '@/domain/attachment';
import { attachFile } from '@/features/attachments/attachFile';
import { saveScan, type SaveScanOptions } from '@/features/scan/saveScan';
import { addScanPage } from '@/features/scan/scanPages';

import { cachePickedFile, type FakeFile } from '../dev/filePicker.fake';
import { createNodeImageEditor } from '../dev/node/imageEditor';
import { createFakePdfPrinter } from '../dev/pdfPrinter.fake';
import { SAMPLE_JPEG } from '../dev/sampleJpeg';
import { createFakeTextRecognizer } from '../dev/textRecognizer.fake';
import { addRequest, addTreatment } from './builders';
import { createStorageDependencies } from './createStorageDependencies';

/** One request to attach to, with an image editor that changes real pixels. */
export async function createAttachmentFixture() {
  const storage = await createStorageDependencies();
  const { database, fileStore } = storage;
  const dependencies = {
    ...storage,
    createId: (): string => randomUUID(),
    imageEditor: createNodeImageEditor(fileStore),
    pdfPrinter: createFakePdfPrinter(fileStore),
    textRecognizer: createFakeTextRecognizer(),
  };
  const ownerId = await addRequest(database, await addTreatment(database));
  const owner = { ownerType: 'request', ownerId } as const;

  const listRows = () =>
    database.read(async ({ orm }) => orm.select().from(attachments).orderBy(attachments.fileName));
  const listPages = () => database.read((session) => listScanPages(session, owner));

  return {
    dependencies,
    owner,
    listRows,
    listPages,
    async getRow() {
      const [row] = await listRows();
      if (!row) throw new Error('The attachments table is empty');
      return row;
    },
    async getPage(index: number) {
      const page = (await listPages())[index];
      if (!page) throw new Error(`The scan has no page at index ${index}`);
      return page;
    },
    listFiles: async () => [...(await fileStore.listStored()), ...fileStore.listCached()].sort(),
    readStored: (localPath: string | null) =>
      fileStore.readBytes(fileStore.getStoredUri(localPath ?? '')),
    attach: async (file: FakeFile, target: AttachmentTarget = owner) =>
      attachFile(dependencies, target, await cachePickedFile(fileStore, file)),
    async scanPages(
      pageCount: number,
      content: Uint8Array = SAMPLE_JPEG,
      target: AttachmentTarget = owner,
    ) {
      for (let index = 0; index < pageCount; index += 1) {
        const { uri } = await cachePickedFile(fileStore, { name: 'photo.jpg', content });
        await addScanPage(dependencies, target, { takePicture: async () => uri });
      }
    },
    save: (options: Partial<SaveScanOptions> = {}, target: AttachmentTarget = owner) =>
      saveScan(dependencies, target, {
        signal: new AbortController().signal,
        onProgress: () => undefined,
        confirmParts: async () => true,
        ...options,
      }),
  };
}

export type AttachmentFixture = Awaited<ReturnType<typeof createAttachmentFixture>>;
