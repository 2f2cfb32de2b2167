const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;
const NON_ASCII = /[^\0-\x7f]/;

// Letters that Unicode does not decompose, and the quotation marks that phone keyboards insert.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

// `%` and `_` are never ignored as punctuation in a query.
const IGNORED_IN_IDENTIFIER_QUERY = /[^\p{L}\p{N}%_]/gu;
const SENTENCE_PUNCTUATION = /^["'(]+|["').,:;]+$/g;
// These limits keep a pasted page of text within SQLite's limits on a statement.
const MAX_QUERY_LENGTH = 500;
const MAX_TERM_COUNT = 12;

/** Removes case and accents. Stored text and search terms both pass through this function. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Also removes spaces and punctuation, which people do not repeat exactly in identifiers. */
export function normalizeIdentifier(text: string): string {
  return normalizeSearchText(text).replace(NON_ALPHANUMERIC, '');
}

export interface SearchTerm {
  text: string;
  /** `text` without punctuation, to compare with reference numbers. Never empty. */
  identifier: string;
}

/**
 * Splits `query` into distinct words, longest first, since a longer word is usually more specific.
 * Punctuation that stands alone counts only in a query that has nothing else.
 */
export function parseSearchTerms(query: string): SearchTerm[] {
  const normalizedQuery = normalizeSearchText(query.slice(0, MAX_QUERY_LENGTH));
  const terms = [...new Set(normalizedQuery.split(/[\s\0]+/))]
    .filter((text) => text !== '')
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_TERM_COUNT)
    .map((text) => ({ text, identifier: text.replace(IGNORED_IN_IDENTIFIER_QUERY, '') }));
  const words = terms.filter(({ identifier }) => identifier !== '');
  if (words.length === 0) return terms.map(({ text }) => ({ text, identifier: text }));
  return words.map((word) => ({ ...word, text: word.text.replace(SENTENCE_PUNCTUATION, '') }));
}
