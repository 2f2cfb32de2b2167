import { createFileName } from './fileName';

test.each([
  ['appends the extension', 'Denial letter', 'Denial letter.pdf'],
  ['does not repeat the extension', 'Denial letter.PDF', 'Denial letter.pdf'],
  ['replaces path separators', '../40 mg/0.4 mL', '40 mg 0.4 mL.pdf'],
  ['replaces reserved characters', 'Q1: "why?" #2\n50%', 'Q1 why 2 50.pdf'],
  ['replaces square brackets', 'Letter [signed]', 'Letter signed.pdf'],
  ['keeps non-Latin letters', 'Отказ 拒否', 'Отказ 拒否.pdf'],
  ['uses the app name for an empty title', ' .. ', 'Onrecord.pdf'],
])('%s', (_description, title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('keeps the suffix when it truncates the title', () => {
  expect(createFileName('a'.repeat(120), 'md', '2027-01-11')).toMatch(/^a+ 2027-01-11\.md$/);
});

test('stays within 255 bytes', () => {
  const fileName = createFileName('💊'.repeat(120), 'json', '2027-01-11');

  expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(255);
});
