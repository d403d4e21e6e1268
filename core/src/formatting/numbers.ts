import type {Language} from './language';

// Intl is not used: its locale data differs between Hermes, Node and phones.
const SEPARATORS: Record<Language, {decimal: string; group: string}> = {
  ro: {decimal: ',', group: '.'},
  en: {decimal: '.', group: ','},
};

/** Like `toFixed`, but a value that rounds to zero has no minus sign. */
function roundToText(value: number, fractionDigits: number): string {
  return value.toFixed(fractionDigits).replace(/^-(?=[0.]+$)/, '');
}

/** Formats without group separators: `469420,18` (ro), `469420.18` (en). */
export function formatDecimal(
  value: number,
  language: Language,
  fractionDigits: number,
): string {
  return roundToText(value, fractionDigits).replace(
    '.',
    SEPARATORS[language].decimal,
  );
}

/** Formats with group separators: `2.000,5` (ro), `2,000.5` (en). */
export function formatNumber(
  value: number,
  language: Language,
  fractionDigits = 0,
): string {
  return formatDecimal(value, language, fractionDigits).replace(
    /\d+/,
    integerDigits =>
      integerDigits.replace(/\B(?=(\d{3})+$)/g, SEPARATORS[language].group),
  );
}
