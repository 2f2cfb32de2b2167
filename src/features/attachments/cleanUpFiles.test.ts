import { attachments } from '@/database/schema';

import { SAMPLE_JPEG } from '../../../dev/sampleJpeg';
import {
  type AttachmentFixture,
  createAttachmentFixture,
} from '../../../test/createAttachmentFixture';
import { cleanUpFiles } from './cleanUpFiles';

let fixture: AttachmentFixture;

beforeEach(async () => {
  fixture = await createAttachmentFixture();
});

function writeOrphan() {
  const { fileStore } = fixture.dependencies;
  return fileStore.write(fileStore.getStoredUri('orphan.pdf'), 'letter');
}

async function expectCleanupToKeepAllFiles() {
  const filesBefore = await fixture.listFiles();
  await cleanUpFiles(fixture.dependencies);
  expect(await fixture.listFiles()).toEqual(filesBefore);
}

test('removes cached copies', async () => {
  const { fileStore } = fixture.dependencies;
  await fileStore.write(fileStore.createTemporaryUri('shared.pdf'), 'letter');

  await cleanUpFiles(fixture.dependencies);

  expect(await fixture.listFiles()).toEqual([]);
});

test('removes a stored file that nothing owns', async () => {
  await writeOrphan();

  await cleanUpFiles(fixture.dependencies);

  expect(await fixture.listFiles()).toEqual([]);
});

test('keeps the file and the thumbnail of an attachment', async () => {
  await fixture.scanPages(1);
  await fixture.save();

  await expectCleanupToKeepAllFiles();
});

test('keeps the file of a deleted attachment', async () => {
  await fixture.attach({ name: 'Photo.jpg', content: SAMPLE_JPEG });
  await fixture.dependencies.database.write(async ({ orm, now }) =>
    orm.update(attachments).set({ deletedAt: now }),
  );

  await expectCleanupToKeepAllFiles();
});

test('keeps the pages of an unsaved scan', async () => {
  await fixture.scanPages(2);

  await expectCleanupToKeepAllFiles();
});

test('keeps every stored file while a damaged database is kept', async () => {
  await writeOrphan();
  fixture.dependencies.databaseFile.hasDamagedCopy = async () => true;

  await expectCleanupToKeepAllFiles();
});
