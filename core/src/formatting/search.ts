/** Removes accents, both the comma-below and the cedilla forms of ș and ț. */
export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Lower case without diacritics; hyphens and white space become one space. */
export function foldSearchText(text: string): string {
  return removeDiacritics(text)
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/**
 * Returns a predicate that is true when every word of `query` occurs in a text
 * from `foldSearchText`. An empty query matches every text.
 */
export function createSearchMatcher(
  query: string,
): (foldedText: string) => boolean {
  const words = foldSearchText(query).split(' ');
  return foldedText => words.every(word => foldedText.includes(word));
}
