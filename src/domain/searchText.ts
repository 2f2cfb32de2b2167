const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;

/** Removes case and accents. Stored text and search terms both pass through this function. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Also removes spaces and punctuation, which people do not repeat exactly in identifiers. */
export function normalizeIdentifier(text: string): string {
  return normalizeSearchText(text).replace(NON_ALPHANUMERIC, '');
}
