import { createAttachmentName, getDisplayName, MAX_DISPLAY_NAME_LENGTH } from './attachment';

test('a display name has no extension', () => {
  expect(getDisplayName('Letter.PDF')).toBe('Letter');
});

test('a dot inside a name is kept', () => {
  expect(createAttachmentName('Note from Dr. Lee', 'application/pdf')).toBe(
    'Note from Dr. Lee.pdf',
  );
});

test('the extension follows the stored type', () => {
  expect(createAttachmentName('IMG_0042.HEIC', 'image/jpeg')).toBe('IMG_0042.jpg');
});

test('control characters become spaces', () => {
  expect(createAttachmentName('First\0letter', 'application/pdf')).toBe('First letter.pdf');
});

test('a long name is not cut inside a character', () => {
  const prefix = 'a'.repeat(MAX_DISPLAY_NAME_LENGTH - 1);

  expect(createAttachmentName(`${prefix}📄`, 'application/pdf')).toBe(`${prefix}.pdf`);
});
