import { createPdfBytes } from '../../../test/createPdfBytes';
import { countPdfPages } from './parsePdf';

test('counts the pages of a PDF', async () => {
  expect(await countPdfPages(await createPdfBytes({ pageCount: 4 }))).toBe(4);
});

test('counts the pages of a PDF that only restricts editing', async () => {
  expect(await countPdfPages(await createPdfBytes({ pageCount: 2, userPassword: '' }))).toBe(2);
});

test('has no count for a PDF that needs a password', async () => {
  expect(await countPdfPages(await createPdfBytes({ userPassword: 'secret' }))).toBeNull();
});

test('has no count for a truncated PDF', async () => {
  const bytes = await createPdfBytes();

  expect(await countPdfPages(bytes.slice(0, 60))).toBeNull();
});
