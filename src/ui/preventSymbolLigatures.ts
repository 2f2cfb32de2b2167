const ZERO_WIDTH_NON_JOINER = '\u200C';

/** The first character of `(c)`, `(>)`, `--`, `->`, `<-` and `<3`. */
const LIGATURE_START = /\((?=[c>]\))|-(?=[->])|<(?=[-3])/g;

/**
 * Manrope draws "section 4(c)" with a copyright sign and "<3 months" with a heart, and React
 * Native's renderer has no style that disables ligatures.
 */
export function preventSymbolLigatures(text: string): string {
  return text.replace(LIGATURE_START, `$&${ZERO_WIDTH_NON_JOINER}`);
}
