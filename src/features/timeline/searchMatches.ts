import { normalizeIdentifier, normalizeSearchText, type SearchTerm } from '@/domain/searchText';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

type Normalize = (text: string) => string;
type Range = [start: number, end: number];

const EXCERPT_LENGTH = 180;
/** Short enough that the match is within the first two lines on a narrow screen. */
const EXCERPT_LEAD_LENGTH = 28;
const LEADING_COMBINING_MARKS = /^\p{M}*/u;

/** Returns the index of the character of `text` that `normalize` moves to `normalizedIndex`. */
function findOriginalIndex(text: string, normalize: Normalize, normalizedIndex: number): number {
  let low = 0;
  let high = text.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (normalize(text.slice(0, middle)).length <= normalizedIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

function findRanges(text: string, normalize: Normalize, word: string): Range[] {
  const normalizedText = normalize(text);
  const ranges: Range[] = [];
  let index = normalizedText.indexOf(word);
  while (index !== -1) {
    const end = findOriginalIndex(text, normalize, index + word.length - 1) + 1;
    const markCount = LEADING_COMBINING_MARKS.exec(text.slice(end))?.[0].length ?? 0;
    ranges.push([findOriginalIndex(text, normalize, index), end + markCount]);
    index = normalizedText.indexOf(word, index + word.length);
  }
  return ranges;
}

function splitAtRanges(text: string, ranges: Range[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (const [start, end] of ranges.sort((first, second) => first[0] - second[0])) {
    segments.push({ text: text.slice(position, start), isMatch: false });
    segments.push({ text: text.slice(Math.max(start, position), end), isMatch: true });
    position = Math.max(position, end);
  }
  segments.push({ text: text.slice(position), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

export function containsTerm(text: string, term: SearchTerm): boolean {
  return normalizeSearchText(text).includes(term.text);
}

export function hasMatch(segments: readonly TextSegment[]): boolean {
  return segments.some(({ isMatch }) => isMatch);
}

export function highlightText(text: string, terms: readonly SearchTerm[]): TextSegment[] {
  return splitAtRanges(
    text,
    terms.flatMap((term) => findRanges(text, normalizeSearchText, term.text)),
  );
}

/** Also matches across the spaces and punctuation of `value`. */
export function highlightIdentifier(value: string, terms: readonly SearchTerm[]): TextSegment[] {
  return splitAtRanges(
    value,
    terms.flatMap((term) => [
      ...findRanges(value, normalizeSearchText, term.text),
      ...findRanges(value, normalizeIdentifier, term.identifier),
    ]),
  );
}

function findExcerptStart(text: string, terms: readonly SearchTerm[]): number {
  if (terms.length === 0) return 0;
  const normalizedText = normalizeSearchText(text);
  const normalizedIndex = terms
    .map((term) => normalizedText.indexOf(term.text))
    .find((index) => index !== -1);
  if (normalizedIndex === undefined) return 0;

  const matchIndex = findOriginalIndex(text, normalizeSearchText, normalizedIndex);
  if (matchIndex <= 2 * EXCERPT_LEAD_LENGTH) return 0;
  const wordStart = text.indexOf(' ', matchIndex - EXCERPT_LEAD_LENGTH) + 1;
  return wordStart > 0 && wordStart <= matchIndex ? wordStart : matchIndex;
}

/** Returns one paragraph of `text` that starts near the match of the first term that it has. */
export function createExcerpt(text: string, terms: readonly SearchTerm[]): string {
  const paragraph = text.replace(/\s+/g, ' ').trim();
  const start = findExcerptStart(paragraph, terms);
  const end = start + EXCERPT_LENGTH;
  return `${start > 0 ? '…' : ''}${paragraph.slice(start, end)}${end < paragraph.length ? '…' : ''}`;
}
