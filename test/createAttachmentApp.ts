import { attachments } from '@/database/schema';
import { attachFile } from '@/features/attachments/attachFile';

import { cachePickedFile, type FakeFile } from '../dev/filePicker.fake';
import { addRequest, addTreatment } from './builders';
import { createTestApp } from './renderApp';

/** An installation with one request to attach to. */
export async function createAttachmentApp() {
  const app = await createTestApp();
  const ownerId = await addRequest(app.database, await addTreatment(app.database));
  const owner = { ownerType: 'request', ownerId } as const;

  return {
    app,
    owner,
    requestPath: `/request/${ownerId}`,
    listRows: () => app.database.read(async ({ orm }) => orm.select().from(attachments)),
    attach: async (file: FakeFile) =>
      attachFile(app, owner, await cachePickedFile(app.fileStore, file)),
  };
}

export type AttachmentApp = Awaited<ReturnType<typeof createAttachmentApp>>;
