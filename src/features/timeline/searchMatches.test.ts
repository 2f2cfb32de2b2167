import fc from 'fast-check';

import { parseSearchTerms } from '@/domain/searchText';

import {
  createExcerpt,
  highlightIdentifier,
  highlightText,
  type TextSegment,
} from './searchMatches';

function formatSegments(segments: TextSegment[]): string {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

describe('highlightText', () => {
  test.each([
    ['Fax it, then fax again', 'fax', '[Fax] it, then [fax] again'],
    ['Ask Renée today', 'renee', 'Ask [Renée] today'],
    ['Jose\u0301 and Rene\u0301e', 'jose renee', '[Jose\u0301] and [Rene\u0301e]'],
    ['The ﬁnal Straße letter', 'letter', 'The ﬁnal Straße [letter]'],
    ['Good news 🎉 today', '🎉 today', 'Good news 🎉 [today]'],
    ['Good news 🎉', '🎉', 'Good news [🎉]'],
    ['Authorization', 'authorization thor', '[Authorization]'],
  ])('marks "%s" for "%s"', (text, query, expectedText) => {
    expect(formatSegments(highlightText(text, parseSearchTerms(query)))).toBe(expectedText);
  });

  test('never changes the text', () => {
    const text = fc.string({ unit: fc.constantFrom(...'aAé\u0301ßﬁ -🎉') });
    const property = fc.property(text, text, (value, query) => {
      const segments = highlightText(value, parseSearchTerms(query));
      expect(segments.map((segment) => segment.text).join('')).toBe(value);
    });
    fc.assert(property, { seed: 20270111 });
  });
});

describe('highlightIdentifier', () => {
  test.each([
    ['pa 2026 0048', '[PA]-[2026]-[0048]291'],
    ['20260048', 'PA-[2026-0048]291'],
  ])('marks the digits for "%s"', (query, expectedText) => {
    const segments = highlightIdentifier('PA-2026-0048291', parseSearchTerms(query));
    expect(formatSegments(segments)).toBe(expectedText);
  });
});

describe('createExcerpt', () => {
  test('starts at a word shortly before a distant match', () => {
    const text = `${'Preliminary words. '.repeat(200)}Ask the ombudsman.`;
    expect(createExcerpt(text, parseSearchTerms('ombudsman'))).toBe(
      '…Preliminary words. Ask the ombudsman.',
    );
  });

  test('starts at the beginning when the match is near it', () => {
    expect(createExcerpt('Ask the\n\nombudsman.', parseSearchTerms('ombudsman'))).toBe(
      'Ask the ombudsman.',
    );
  });

  test('marks the end of a shortened text', () => {
    expect(createExcerpt('word '.repeat(1000), [])).toMatch(/^word .{100,200}…$/);
  });
});
