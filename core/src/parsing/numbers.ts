const PLAIN_NUMBER = /^(\d+)(?:[.,](\d+))?$/;
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([ .,'])\d{3}(?:\2\d{3})*)(?:([.,])(\d+))?$/;

/** Replaces typographic spaces, signs, quotes and degree marks with one form of each. */
export function normalizeTypography(text: string): string {
  return text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[^\S\t]+/g, ' ')
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″“”„]|''/g, '"');
}

/**
 * Returns every value that `text` can denote, in ascending order of magnitude: none when it is not
 * a number, and two when its only separator can be a decimal mark or a thousands separator
 * (`2.500` is 2.5 or 2500). The caller selects by range or asks the user.
 */
export function parseNumberReadings(text: string): number[] {
  const signedText = normalizeTypography(text).trim();
  const sign = signedText.startsWith('-') ? -1 : 1;
  const digits = signedText.replace(/^[+-]/, '');
  const readings: number[] = [];

  const plain = PLAIN_NUMBER.exec(digits);
  if (plain) {
    readings.push(Number(`${plain[1]}.${plain[2] ?? 0}`));
  }
  const grouped = GROUPED_NUMBER.exec(digits);
  if (grouped) {
    const [, integerPart = '', groupSeparator, decimalMark, fraction = '0'] =
      grouped;
    if (groupSeparator !== decimalMark) {
      readings.push(Number(`${integerPart.replace(/\D/g, '')}.${fraction}`));
    }
  }
  return readings.filter(Number.isFinite).map(value => sign * value);
}
