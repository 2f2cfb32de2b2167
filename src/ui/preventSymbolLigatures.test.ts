import { preventSymbolLigatures } from './preventSymbolLigatures';

test.each([
  ['section 4(c)', 'section 4(\u200Cc)'],
  ['for <3 months', 'for <\u200C3 months'],
  ['denied -> appealed', 'denied -\u200C> appealed'],
])('separates the ligature in "%s"', (text, expected) => {
  expect(preventSymbolLigatures(text)).toBe(expected);
});

test('leaves other text unchanged', () => {
  const text = 'PA-2026-0048291 (copy), A1c <7';

  expect(preventSymbolLigatures(text)).toBe(text);
});
