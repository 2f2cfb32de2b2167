import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { cachePickedFile } from '../../../dev/filePicker.fake';
import { createNodeFileStore } from '../../../dev/node/fileStore';
import { createAttachmentFixture } from '../../../test/createAttachmentFixture';
import { createPdfBytes } from '../../../test/createPdfBytes';
import { attachFile } from './attachFile';

let directory: string;

beforeEach(async () => {
  directory = await fs.mkdtemp(path.join(os.tmpdir(), 'onrecord-'));
});
afterEach(() => fs.rm(directory, { recursive: true }));

test('an attachment opens after the path of the document directory changes', async () => {
  const { dependencies, owner, getRow } = await createAttachmentFixture();
  const content = await createPdfBytes();
  const fileStore = createNodeFileStore(path.join(directory, 'before'));
  await attachFile(
    { ...dependencies, fileStore },
    owner,
    await cachePickedFile(fileStore, { name: 'Letter.pdf', content }),
  );

  await fs.rename(path.join(directory, 'before'), path.join(directory, 'after'));

  const movedStore = createNodeFileStore(path.join(directory, 'after'));
  const { localPath } = await getRow();
  expect(await movedStore.readBytes(movedStore.getStoredUri(localPath ?? ''))).toEqual(content);
});
