// `localeCompare` creates a collator for each comparison in Hermes.
const collator = new Intl.Collator('en');

/** Orders names alphabetically, as a comparator for `sort`. */
export function compareNames(name: string, otherName: string): number {
  return collator.compare(name, otherName);
}
