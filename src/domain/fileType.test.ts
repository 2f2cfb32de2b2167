import { detectFileType } from './fileType';

const toBytes = (text: string) => Uint8Array.from(text, (character) => character.charCodeAt(0));

test.each([
  ['a PDF', '%PDF-1.7\n', 'application/pdf'],
  ['a PDF after a byte order mark', '\xef\xbb\xbf%PDF-1.4\n', 'application/pdf'],
  ['a PDF after a mail header', 'Content-Type: application/pdf\r\n\r\n%PDF-1.4', 'application/pdf'],
  ['a JPEG', '\xff\xd8\xff\xe1', 'image/jpeg'],
  ['a PNG', '\x89PNG\r\n\x1a\n', 'image/png'],
  ['a WebP image', 'RIFF\x24\0\0\0WEBPVP8 ', 'image/webp'],
  ['a HEIC image', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'image/heic'],
  ['a HEIC image with a generic major brand', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'image/heic'],
])('identifies %s', (_description, head, mimeType) => {
  expect(detectFileType(toBytes(head))).toBe(mimeType);
});

test.each([
  ['an empty file', ''],
  ['text', 'Dear member,'],
  ['a GIF', 'GIF89a'],
  ['a WAV file', 'RIFF\x24\0\0\0WAVEfmt '],
  ['an MP4 video', '\0\0\0\x18ftypmp42\0\0\0\0mp42isom'],
  ['a ZIP file that contains a PDF', 'PK\x03\x04letter.pdf%PDF-1.7'],
])('does not identify %s', (_description, head) => {
  expect(detectFileType(toBytes(head))).toBeNull();
});
