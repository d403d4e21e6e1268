import {removeDiacritics} from '../formatting';
import {isPlausiblePair, readAxisOrders, type AxisOrders} from './axes';
import {removeCsvQuotes} from './cells';
import {readColumnRow} from './columnRow';
import {readMarkedRow} from './markedRow';
import type {CoordinateRow} from './row';

const MAX_LINE_LENGTH = 1000;

const SUM_LINE = /^\W*(?:total|suma?|media|medie|average)\b[^a-z]*$/i;
const MEASUREMENT_LINE =
  /^\W*(?:total|suprafat|ari[ae]\b|area\b|perimet|[spa] ?(?:\(.{1,12}\)|total\w*|mas\w*)? ?=)/i;
/** Cadastral plans print each side length on a line of its own, between two vertices. */
const SIDE_LENGTH_LINE = /^[\s;,|"]*\d{1,3}(?:[.,]\d{1,3})?(?: ?m)?[\s;,|"]*$/;
const REFERENCE_SYSTEM_NUMBER = /\b(?:1970|1975|3844|4258|4326|31700)\b/g;
const DATE = /\b(?:\d{1,2}[./-]\d{1,2}[./-]\d{4}|\d{4}-\d\d-\d\d)\b/g;
const COORDINATE_FRAGMENT = new RegExp(
  [
    String.raw`\d{3}[ .,]?\d{3}[.,]\d`,
    String.raw`\d[.,]\d{4}`,
    String.raw`\d ?[°\ufffd]`,
    String.raw`\d\d \d\d \d`,
    String.raw`\b[xy] ?[=:] ?\d`,
  ].join('|'),
  'i',
);
const SIX_DIGIT_NUMBER = /(?<!\d)\d{3}[ .,]?\d{3}(?!\d)/;
const LAND_REGISTER_REFERENCE =
  /\b(?:c\.? ?f|cad\w*|nr|tarla\w*|parcela|scara)\b/i;

export type ClassifiedLine =
  | {type: 'row'; row: CoordinateRow}
  | {type: 'header'; axisOrders: AxisOrders}
  /** A blank line, a rule or a total. */
  | {type: 'ignored'}
  | {type: 'length'; canBeCoordinate: boolean}
  /** A title or a footnote when outside the table, an error inside it. */
  | {type: 'text'}
  | {type: 'ambiguous'}
  | {type: 'damaged'};

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function hasCoordinateFragment(line: string): boolean {
  const text = line.replace(DATE, '').replace(REFERENCE_SYSTEM_NUMBER, '');
  const isMostlyDigits =
    countMatches(text, /\d/g) > Math.max(3, countMatches(text, /[a-z]/gi));
  const hasLongNumber = isMostlyDigits || SIX_DIGIT_NUMBER.test(text);
  return (
    COORDINATE_FRAGMENT.test(text) ||
    (hasLongNumber && !LAND_REGISTER_REFERENCE.test(text))
  );
}

/** Returns the coordinate pair of `line`, preferring a reading that can lie in Romania. */
export function readRow(line: string): CoordinateRow | 'ambiguous' | null {
  const columnRow = readColumnRow(line);
  if (columnRow === 'ambiguous') {
    return columnRow;
  }
  const markedRow = readMarkedRow(removeCsvQuotes(line));
  if (!markedRow || !isPlausiblePair(markedRow.pair)) {
    return columnRow ?? markedRow;
  }
  // A name or a note after the coordinate columns can itself contain coordinates.
  const isColumnRowFirst =
    columnRow &&
    isPlausiblePair(columnRow.pair) &&
    columnRow.offset < markedRow.offset;
  return isColumnRowFirst ? columnRow : markedRow;
}

/** `previousText` is the preceding line if it was text: a header copied from a PDF can span two. */
export function classifyLine(
  line: string,
  previousText: string,
): ClassifiedLine {
  if (line.length > MAX_LINE_LENGTH) {
    return {type: 'damaged'};
  }
  const plainLine = removeDiacritics(line);
  if (!/[a-z\d]/i.test(plainLine) || SUM_LINE.test(plainLine)) {
    return {type: 'ignored'};
  }
  if (SIDE_LENGTH_LINE.test(line)) {
    return {type: 'length', canBeCoordinate: /\d{3}[.,]\d{3}/.test(line)};
  }
  const row = readRow(line);
  if (row === 'ambiguous') {
    return {type: 'ambiguous'};
  }
  if (row && isPlausiblePair(row.pair)) {
    return {type: 'row', row};
  }
  if (MEASUREMENT_LINE.test(plainLine)) {
    return {type: 'ignored'};
  }
  const isDamaged = hasCoordinateFragment(line);
  const axisOrders = isDamaged
    ? null
    : (readAxisOrders(line) ?? readAxisOrders(`${previousText} ${line}`));
  if (axisOrders) {
    return {type: 'header', axisOrders};
  }
  if (row) {
    return {type: 'row', row};
  }
  return {type: isDamaged ? 'damaged' : 'text'};
}
