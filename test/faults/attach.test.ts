import { listOwnedPaths } from '@/database/attachments';
import { FULL_CROP } from '@/domain/imageGeometry';
import { cleanUpFiles } from '@/features/attachments/cleanUpFiles';
import { recognizePendingText } from '@/features/attachments/recognizePendingText';
import { editScanPage, removeScanPage } from '@/features/scan/scanPages';

import { SAMPLE_JPEG } from '../../dev/sampleJpeg';
import { type AttachmentFixture, createAttachmentFixture } from '../createAttachmentFixture';
import { createPdfBytes } from '../createPdfBytes';
import { dumpDatabase } from '../dumpDatabase';
import { injectFileFault } from './injectFileFault';

type Operation = (fixture: AttachmentFixture) => Promise<unknown>;
/** Makes the step at `stepIndex` fail. The returned function ends that, and tells whether it did. */
type InjectFault = (fixture: AttachmentFixture, stepIndex: number) => () => boolean;

const operations: Record<string, Operation> = {
  'importing a PDF': async ({ attach }) =>
    attach({ name: 'Letter.pdf', content: await createPdfBytes() }),
  'importing an image': ({ attach }) => attach({ name: 'Photo.jpg', content: SAMPLE_JPEG }),
  'adding a page': ({ scanPages }) => scanPages(1),
  'editing a page': async ({ dependencies, owner, getPage }) =>
    editScanPage(dependencies, owner, await getPage(0), { rotation: 90, crop: FULL_CROP }),
  'removing a page': async ({ dependencies, owner, getPage }) =>
    removeScanPage(dependencies, owner, await getPage(0)),
  'saving a scan': ({ save }) => save(),
  'recognizing text': ({ dependencies }) => recognizePendingText(dependencies),
};

const faults: Record<string, InjectFault> = {
  database({ dependencies: { databaseFile } }, stepIndex) {
    databaseFile.failStatementAt(stepIndex);
    return databaseFile.clearFault;
  },
  file: ({ dependencies: { fileStore } }, stepIndex) => injectFileFault(fileStore, stepIndex),
};

/** One saved scan that awaits recognition, and two unsaved pages. */
async function createScanningFixture() {
  const fixture = await createAttachmentFixture();
  await fixture.scanPages(1);
  await fixture.save();
  await fixture.scanPages(2);
  return fixture;
}

describe.each(Object.entries(faults))('a %s failure at any step of', (_kind, injectFault) => {
  test.each(Object.entries(operations))(
    '%s keeps records and files consistent',
    async (_name, operation) => {
      for (let stepIndex = 0, hasFired = true; hasFired; stepIndex += 1) {
        const fixture = await createScanningFixture();
        const { database } = fixture.dependencies;
        const contentBefore = await dumpDatabase(database);

        const clearFault = injectFault(fixture, stepIndex);
        const [result] = await Promise.allSettled([operation(fixture)]);
        hasFired = clearFault();

        const isChanged =
          JSON.stringify(await dumpDatabase(database)) !== JSON.stringify(contentBefore);
        expect(isChanged).toBe(result.status === 'fulfilled');
        // A file whose own removal failed stays until the next launch.
        if (result.status === 'fulfilled') await cleanUpFiles(fixture.dependencies);
        expect(await fixture.listFiles()).toEqual(
          [...(await database.read(listOwnedPaths))].sort(),
        );
      }
    },
    60_000,
  );
});
