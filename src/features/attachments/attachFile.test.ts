import sharp from 'sharp';

import { MAX_ATTACHMENT_BYTES } from '@/domain/fileType';

import { cachePickedFile } from '../../../dev/filePicker.fake';
import { SAMPLE_JPEG } from '../../../dev/sampleJpeg';
import { addAttachment } from '../../../test/builders';
import {
  type AttachmentFixture,
  createAttachmentFixture,
} from '../../../test/createAttachmentFixture';
import { createPdfBytes } from '../../../test/createPdfBytes';
import { createMarkedImage, inspectMarkedImage } from '../../../test/markedImage';
import { attachFile } from './attachFile';

let fixture: AttachmentFixture;

beforeEach(async () => {
  fixture = await createAttachmentFixture();
});

function padJpeg(byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  bytes.set(SAMPLE_JPEG);
  return bytes;
}

describe('a PDF', () => {
  test('is recorded with its name, size and page count', async () => {
    const content = await createPdfBytes({ pageCount: 4 });

    await fixture.attach({ name: 'Letter.pdf', content });

    expect(await fixture.getRow()).toMatchObject({
      fileName: 'Letter.pdf',
      mimeType: 'application/pdf',
      bytes: content.length,
      pages: 4,
    });
  });

  test('is stored unchanged', async () => {
    const content = await createPdfBytes();

    await fixture.attach({ name: 'Letter.pdf', content });

    expect(await fixture.readStored((await fixture.getRow()).localPath)).toEqual(content);
  });

  test('leaves one file, under a generated relative name', async () => {
    await fixture.attach({ name: '../Letter.pdf', content: await createPdfBytes() });

    expect(await fixture.listFiles()).toEqual([expect.stringMatching(/^[\da-f-]{36}\.pdf$/)]);
  });

  test('is identified by its content', async () => {
    await fixture.attach({ name: 'Letter.jpg', content: await createPdfBytes() });

    expect(await fixture.getRow()).toMatchObject({
      fileName: 'Letter.pdf',
      mimeType: 'application/pdf',
    });
  });

  test('is kept without a page count if it needs a password', async () => {
    await fixture.attach({
      name: 'Letter.pdf',
      content: await createPdfBytes({ userPassword: 'secret' }),
    });

    expect((await fixture.getRow()).pages).toBeNull();
  });

  test('is kept without a page count if it cannot be parsed', async () => {
    await fixture.attach({ name: 'Letter.pdf', content: '%PDF-1.7\nnothing else' });

    expect((await fixture.getRow()).pages).toBeNull();
  });
});

describe('an image', () => {
  const upright = { width: 60, height: 80, markedCorner: 'top left' };

  async function inspectAttachedImage(content: Uint8Array) {
    await fixture.attach({ name: 'Photo.jpg', content });
    return inspectMarkedImage(await fixture.readStored((await fixture.getRow()).localPath));
  }

  test('that is rotated by EXIF is stored upright', async () => {
    const image = (await createMarkedImage()).rotate(270).withMetadata({ orientation: 6 });

    expect(await inspectAttachedImage(await image.jpeg().toBuffer())).toEqual(upright);
  });

  test('that is mirrored and rotated by EXIF is stored upright', async () => {
    const transposed = (await createMarkedImage(80, 60)).withMetadata({ orientation: 5 });

    expect(await inspectAttachedImage(await transposed.jpeg().toBuffer())).toEqual(upright);
  });

  test('with the invalid EXIF orientation 0 is accepted', async () => {
    const bytes = await (
      await createMarkedImage()
    )
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const orientationEntry = Buffer.from('1201030001000000', 'hex');
    bytes[bytes.indexOf(orientationEntry) + orientationEntry.length] = 0;

    expect(await inspectAttachedImage(bytes)).toEqual(upright);
  });

  test.each(['png', 'webp'] as const)('in %s format keeps its transparency', async (format) => {
    const image = (await createMarkedImage()).ensureAlpha(0.5).toFormat(format);

    await fixture.attach({ name: `Photo.${format}`, content: await image.toBuffer() });

    const storedBytes = await fixture.readStored((await fixture.getRow()).localPath);
    expect(await sharp(storedBytes).metadata()).toMatchObject({ format: 'png', hasAlpha: true });
  });

  test('without a name is named for the day', async () => {
    await fixture.attach({ name: '', content: SAMPLE_JPEG });

    expect((await fixture.getRow()).fileName).toBe('Photo Jan 11, 2027.jpg');
  });

  test('of exactly 25 MB is accepted', async () => {
    await fixture.attach({ name: 'Photo.jpg', content: padJpeg(MAX_ATTACHMENT_BYTES) });

    expect(await fixture.listRows()).toHaveLength(1);
  });
});

describe('a refused file names the cause and leaves nothing behind', () => {
  test.each([
    ['one byte over 25 MB', 'too_large', () => padJpeg(MAX_ATTACHMENT_BYTES + 1)],
    ['a renamed text file', 'unsupported', () => 'Dear member,'],
    ['an empty file', 'empty', () => ''],
    ['a damaged image', 'unreadable_image', () => SAMPLE_JPEG.slice(0, 20)],
  ])('%s', async (_description, reason, createContent) => {
    await expect(
      fixture.attach({ name: 'Letter.pdf', content: createContent() }),
    ).rejects.toMatchObject({ reason });

    expect([await fixture.listRows(), await fixture.listFiles()]).toEqual([[], []]);
  });

  test('a full disk', async () => {
    const { dependencies, owner } = fixture;
    const pickedFile = await cachePickedFile(dependencies.fileStore, {
      name: 'Photo.jpg',
      content: SAMPLE_JPEG,
    });
    dependencies.fileStore.setMode('full');

    await expect(attachFile(dependencies, owner, pickedFile)).rejects.toMatchObject({
      reason: 'disk_full',
    });

    expect([await fixture.listRows(), await fixture.listFiles()]).toEqual([[], []]);
  });
});

test('a file attached again fills the same record and keeps its name', async () => {
  const { dependencies, owner } = fixture;
  const attachmentId = await addAttachment(dependencies.database, owner, {
    fileName: 'Denial letter.pdf',
  });

  await fixture.attach({ name: 'IMG_1.jpg', content: SAMPLE_JPEG }, { ...owner, attachmentId });

  expect(await fixture.listRows()).toMatchObject([
    {
      id: attachmentId,
      fileName: 'Denial letter.jpg',
      mimeType: 'image/jpeg',
      localPath: expect.any(String),
    },
  ]);
});
