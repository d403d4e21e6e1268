import type {GeoPoint} from '../stereo70';
import {LIMITS} from '../validation';
import {
  createPointFromPair,
  hasStereo70Magnitude,
  orderNorthFirst,
  swapPair,
  type AxisOrders,
} from './axes';
import {classifyLine, type ClassifiedLine} from './lines';
import {normalizeTypography} from './numbers';

const REFUSAL_CODES = [
  'text_too_large',
  'too_many_points',
  'not_a_table',
  'unsupported_encoding',
] as const;

type CoordinateTextErrorCode =
  | 'unreadable_line'
  | 'ambiguous_line'
  | 'outside_romania'
  | (typeof REFUSAL_CODES)[number];

export interface CoordinateTextError {
  /** One-based. An error that refuses the whole text is the only error of its result. */
  lineNumber: number;
  code: CoordinateTextErrorCode;
}

export type LabelledPoint = GeoPoint & {label?: string};

interface CoordinateTextResult {
  points: LabelledPoint[];
  errors: CoordinateTextError[];
}

const MAX_LABEL_LENGTH = 40;
/** With this many more unread lines than points, the text is some other document. */
const MAX_EXCESS_UNREAD_LINES = 100;
/** Leaves room for a side length and a blank line after every point, and for titles. */
const MAX_LINE_COUNT = 4 * LIMITS.pointsPerCoordinateFile;

/** Tests whether `error` is about the whole text instead of one line. */
export function isTextRefusal(error: CoordinateTextError): boolean {
  return REFUSAL_CODES.some(code => code === error.code);
}

/** Splits `text` into the lines that `CoordinateTextError.lineNumber` counts. */
export function splitTextLines(text: string): string[] {
  return text.split(/\r\n|[\r\n\u2028\u2029]/);
}

function createRefusal(
  code: CoordinateTextErrorCode,
  lineNumber = 1,
): CoordinateTextResult {
  return {points: [], errors: [{lineNumber, code}]};
}

/** Stops at the first line that exceeds a limit, and returns that refusal instead. */
function classifyLines(
  lines: string[],
): ClassifiedLine[] | CoordinateTextResult {
  const classified: ClassifiedLine[] = [];
  let rowCount = 0;
  let unreadCount = 0;
  let previousText = '';
  for (const rawLine of lines) {
    const line = normalizeTypography(rawLine).trim();
    const result = classifyLine(line, previousText);
    classified.push(result);
    previousText = result.type === 'text' ? line : '';
    rowCount += Number(result.type === 'row');
    unreadCount += Number(
      ['text', 'damaged', 'ambiguous'].includes(result.type),
    );
    if (rowCount > LIMITS.pointsPerCoordinateFile) {
      return createRefusal('too_many_points', classified.length);
    }
    if (unreadCount > rowCount + MAX_EXCESS_UNREAD_LINES) {
      return createRefusal('not_a_table', classified.length);
    }
  }
  return classified;
}

function collectPoints(
  lines: ClassifiedLine[],
  isSwapped: boolean,
): CoordinateTextResult {
  const points: LabelledPoint[] = [];
  const errors: CoordinateTextError[] = [];
  const types = lines.map(line => line.type);
  const [firstRowIndex, lastRowIndex] = [
    types.indexOf('row'),
    types.lastIndexOf('row'),
  ];
  const pairs = lines.flatMap(line =>
    line.type === 'row' ? [line.row.pair] : [],
  );
  const hasStereo70Rows = pairs.some(pair => pair.every(hasStereo70Magnitude));
  const hasOnlyWholeValues = pairs.every(pair => pair.every(Number.isInteger));
  let headerOrders: AxisOrders | null = null;

  for (const [index, line] of lines.entries()) {
    const addError = (code: CoordinateTextErrorCode) =>
      errors.push({lineNumber: index + 1, code});
    const isInsideTable = index > firstRowIndex && index < lastRowIndex;
    if (line.type === 'header') {
      headerOrders = line.axisOrders;
    } else if (line.type === 'ambiguous') {
      addError('ambiguous_line');
    } else if (line.type === 'length') {
      // Where all coordinates are whole metres, `330.000` is more likely half of a pair.
      if (line.canBeCoordinate && hasOnlyWholeValues) {
        addError('unreadable_line');
      }
    } else if (
      line.type === 'row' &&
      !(line.row.canBeLengths && hasStereo70Rows)
    ) {
      const {label, pair, axisOrders} = line.row;
      const northFirst = orderNorthFirst(pair, axisOrders ?? headerOrders);
      const point = createPointFromPair(
        isSwapped ? swapPair(northFirst) : northFirst,
      );
      if (point) {
        points.push(
          label ? {label: label.slice(0, MAX_LABEL_LENGTH), ...point} : point,
        );
      } else {
        addError('outside_romania');
      }
    } else if (line.type === 'text' ? isInsideTable : line.type !== 'ignored') {
      addError('unreadable_line');
    }
  }
  return {points, errors};
}

/**
 * Reads a coordinate table in the formats of docs/coordinate-formats.md. Every line that holds
 * data yields a point or an error. `isSwapped` reverses the axis order that the text implies.
 */
export function parseCoordinateText(
  text: string,
  {isSwapped = false} = {},
): CoordinateTextResult {
  if (text.length > LIMITS.coordinateFileBytes) {
    return createRefusal('text_too_large');
  }
  if (text.includes('\0')) {
    return createRefusal('unsupported_encoding');
  }
  const lines = splitTextLines(text.trimEnd());
  if (lines.length > MAX_LINE_COUNT) {
    return createRefusal('too_many_points');
  }
  const classified = classifyLines(lines);
  if (!Array.isArray(classified)) {
    return classified;
  }
  const result = collectPoints(classified, isSwapped);
  const firstTextIndex = lines.findIndex(line => line.trim() !== '');
  const hasNoData = result.points.length === 0 && result.errors.length === 0;
  return hasNoData && firstTextIndex >= 0
    ? createRefusal('unreadable_line', firstTextIndex + 1)
    : result;
}
