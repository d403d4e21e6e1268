const LOWER_CASE_WORDS = ['cel', 'cu', 'de', 'din', 'la', 'lui', 'pe', 'sub'];

function capitalizeWord(word: string, offset: number): string {
  return offset > 0 && LOWER_CASE_WORDS.includes(word)
    ? word
    : word.charAt(0).toUpperCase() + word.slice(1);
}

/** Repairs the capitals (`NăSturelu`), spacing and substitute diacritics (`ã`, `ş`, `ţ`) of source data. */
export function normalizeCityName(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ã', 'ă')
    .replaceAll('ş', 'ș')
    .replaceAll('ţ', 'ț')
    .replace(/\s*-\s*/g, '-')
    .replaceAll('.', '. ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[^ -]+/g, capitalizeWord);
}
