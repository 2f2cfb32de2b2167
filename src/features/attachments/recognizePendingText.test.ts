import { SAMPLE_JPEG } from '../../../dev/sampleJpeg';
import {
  type AttachmentFixture,
  createAttachmentFixture,
} from '../../../test/createAttachmentFixture';
import { cleanUpFiles } from './cleanUpFiles';
import { recognizePendingText } from './recognizePendingText';

let fixture: AttachmentFixture;

beforeEach(async () => {
  fixture = await createAttachmentFixture();
});

const attachPhoto = () => fixture.attach({ name: 'Photo.jpg', content: SAMPLE_JPEG });

async function saveScannedPages(pageCount: number) {
  await fixture.scanPages(pageCount);
  await fixture.save();
}

test('makes the words of an imported image searchable', async () => {
  await attachPhoto();

  await recognizePendingText(fixture.dependencies);

  expect((await fixture.getRow()).searchText).toContain('methotrexate');
});

test('makes the words of every scanned page searchable', async () => {
  await saveScannedPages(3);

  await recognizePendingText(fixture.dependencies);

  expect((await fixture.getRow()).searchText).toMatch(/methotrexate.*redetermination.*ombudsman/s);
});

test('keeps only the PDF and its thumbnail afterwards', async () => {
  await saveScannedPages(2);

  await recognizePendingText(fixture.dependencies);

  const { localPath, thumbnailPath } = await fixture.getRow();
  expect(await fixture.listFiles()).toEqual([localPath, thumbnailPath].sort());
});

test('resumes after the cleanup of the next launch', async () => {
  await saveScannedPages(1);
  const { dependencies } = fixture;
  await cleanUpFiles(dependencies);

  await recognizePendingText({
    ...dependencies,
    textRecognizer: {
      recognize: async (uri) =>
        (await dependencies.fileStore.getSize(uri)) ? 'present' : 'absent',
    },
  });

  expect((await fixture.getRow()).recognizedText).toBe('present');
});

test('does not count as an edit', async () => {
  await attachPhoto();
  const { updatedAt } = await fixture.getRow();

  await recognizePendingText(fixture.dependencies);

  expect((await fixture.getRow()).updatedAt).toBe(updatedAt);
});

test('keeps the attachment and its file when recognition fails', async () => {
  await attachPhoto();
  fixture.dependencies.textRecognizer.setMode('fail');

  await recognizePendingText(fixture.dependencies);

  const { localPath, recognizedText } = await fixture.getRow();
  expect([recognizedText, await fixture.listFiles()]).toEqual(['', [localPath]]);
});

test('keeps the text of the other pages when one page fails', async () => {
  await saveScannedPages(2);
  const recognize = jest
    .fn()
    .mockRejectedValueOnce(new Error('Out of memory'))
    .mockResolvedValue('Second page');

  await recognizePendingText({ ...fixture.dependencies, textRecognizer: { recognize } });

  expect((await fixture.getRow()).recognizedText).toBe('Second page');
});

test('reads an image once when two runs overlap', async () => {
  await attachPhoto();
  const dependencies = {
    ...fixture.dependencies,
    textRecognizer: { recognize: jest.fn(async () => 'Text') },
  };

  await Promise.all([recognizePendingText(dependencies), recognizePendingText(dependencies)]);

  expect(dependencies.textRecognizer.recognize).toHaveBeenCalledTimes(1);
});
