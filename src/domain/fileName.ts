/** File systems allow 255 bytes in a name, and a code point takes up to 4. */
const MAX_STEM_CODE_POINTS = 58;
const DEFAULT_STEM = 'Onrecord';

/**
 * Characters that Windows, Android storage or a `file://` URI cannot hold, and control codes.
 * expo-file-system leaves square brackets unencoded, and Android's URI parser throws on them.
 */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*#%[\]\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

/**
 * Returns `<title> <suffix>.<extension>` as one path segment that is valid on every platform.
 * A long `title` is truncated; `suffix` (a date or a short id of at most 12 ASCII characters) is
 * not. `title` may already end in `extension`.
 */
export function createFileName(title: string, extension: string, suffix?: string): string {
  const ending = `.${extension}`;
  const stem = title.toLowerCase().endsWith(ending) ? title.slice(0, -ending.length) : title;
  const safeStem = stem.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const truncatedStem = Array.from(safeStem.replace(OUTER_DOTS_AND_SPACES, ''))
    .slice(0, MAX_STEM_CODE_POINTS)
    .join('')
    .replace(OUTER_DOTS_AND_SPACES, '');

  return [truncatedStem || DEFAULT_STEM, suffix].filter(Boolean).join(' ') + ending;
}
