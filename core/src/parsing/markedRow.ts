import {isPlausiblePair, readAxisOrders} from './axes';
import type {CoordinateRow} from './row';
import {readCoordinateValue, VALUE_PATTERNS} from './values';

const {angleWithSymbols, degreesMinutesSeconds, degreesMinutes, number} =
  VALUE_PATTERNS;

/** V is the Romanian initial for west. */
const HEMISPHERE = '[nsewv]';
const AXIS_NAME =
  '(?:lat(?:itud[a-z]{1,4})?|lon(?:g|gitud[a-z]{1,4})?|lng|north(?:ing)?|nord|east(?:ing)?|est' +
  String.raw`|[xy]|${HEMISPHERE})(?: ?[(\[][a-z]{1,8}[)\]]){0,2}`;
const ASSIGNMENT = String.raw`\.? ?[=:]?[ \t]?`;
const SEPARATOR = String.raw`[ \t,;|/·]{1,8}| - `;
const START = String.raw`(?<![a-z\d.°'"-])`;
/** Rejects a match that stops inside a damaged value. */
const END = String.raw`(?![a-z\d=\ufffd]|\.\S| ?[^\s,;|]{0,12}[°'"])`;

/** Each pattern captures three groups per value: axis name, magnitude and hemisphere. */
const createPrefixedPattern = (value: string) =>
  `(${AXIS_NAME})${ASSIGNMENT}(${value})(?: ?(${HEMISPHERE}))?`;
const createSuffixedPattern = (value: string) =>
  String.raw`()(${value})[ \t]?(${HEMISPHERE})`;
const createUnnamedPattern = (value: string) => `()(${value})()`;

function createPairRegExp(valuePattern: string, separator = SEPARATOR): RegExp {
  return new RegExp(
    `${START}${valuePattern}(${separator})${valuePattern}${END}`,
    'i',
  );
}

/** Both values must share a notation, so that a point number is never read as degrees. */
const NOTATIONS = [
  degreesMinutesSeconds,
  degreesMinutes,
  `${angleWithSymbols}|${number}`,
];

const PAIR_REGEXPS = [
  ...NOTATIONS.map(notation =>
    createPairRegExp(createSuffixedPattern(notation)),
  ),
  ...NOTATIONS.map(notation =>
    createPairRegExp(createPrefixedPattern(notation)),
  ),
  createPairRegExp(createUnnamedPattern(angleWithSymbols)),
  createPairRegExp(
    createUnnamedPattern(degreesMinutesSeconds),
    String.raw` ?[\t,;|] ?`,
  ),
];

const SINGLE_VALUE = new RegExp(
  `^(?:(${AXIS_NAME})${ASSIGNMENT})?(${NOTATIONS.join('|')})(?: ?(${HEMISPHERE}))?$`,
  'i',
);

interface MarkedValue {
  value: number;
  axisName: string;
}

function createMarkedValue([
  name = '',
  magnitude = '',
  hemisphere = '',
]: string[]): MarkedValue | null {
  const value = readCoordinateValue(magnitude);
  if (value === null) {
    return null;
  }
  const isNegative = [name, hemisphere].some(mark => /^[swv]$/i.test(mark));
  const axisName = (name || hemisphere)
    .replace(/^s$/i, 'n')
    .replace(/^[wv]$/i, 'e');
  return {value: isNegative ? -Math.abs(value) : value, axisName};
}

/** Reads text that holds exactly one value, with an optional axis name or hemisphere. */
export function readMarkedValue(text: string): MarkedValue | null {
  const match = SINGLE_VALUE.exec(text);
  return match && createMarkedValue(match.slice(1));
}

/** A comma without a space is either the line's separator or its decimal mark, never both. */
function hasCommaInTwoRoles(match: RegExpExecArray): boolean {
  const lastIndex = match.index + match[0].length - 1;
  return match[4] === ','
    ? `${match[2]}${match[6]}`.includes(',')
    : /^\d,\S/.test(match.input.slice(lastIndex));
}

function createRow(match: RegExpExecArray): CoordinateRow | null {
  const first = createMarkedValue(match.slice(1, 4));
  const second = createMarkedValue(match.slice(5, 8));
  if (!first || !second || hasCommaInTwoRoles(match)) {
    return null;
  }
  const axisOrders =
    readAxisOrders(`${first.axisName} ${second.axisName}`) ?? undefined;
  if (first.axisName && !axisOrders) {
    return null;
  }
  const label = match.input
    .slice(0, match.index)
    .replace(/^[\s|]+|[\s,;:|(-]+$/g, '');
  return {
    label: label || undefined,
    pair: [first.value, second.value],
    offset: match.index,
    axisOrders,
  };
}

/** Reads a line whose values carry axis names, hemispheres or sexagesimal notation. */
export function readMarkedRow(line: string): CoordinateRow | null {
  const rows = PAIR_REGEXPS.flatMap(regExp => {
    const match = regExp.exec(line);
    return (match && createRow(match)) ?? [];
  });
  return rows.find(row => isPlausiblePair(row.pair)) ?? rows[0] ?? null;
}
