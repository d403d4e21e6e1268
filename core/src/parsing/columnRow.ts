import {hasStereo70Magnitude, isPlausiblePair, type ValuePair} from './axes';
import {splitLine, type SplitLine} from './cells';
import {parseNumberReadings} from './numbers';
import type {CoordinateRow} from './row';
import {readNumericValue} from './values';

/** Two adjacent numbers, which occupy the cells from `startIndex` to before `endIndex`. */
interface Candidate {
  startIndex: number;
  endIndex: number;
  texts: readonly [string, string];
  pair: ValuePair;
}

/** A height, a length or another coordinate, as opposed to a point name such as `12` or `1.2`. */
const MEASUREMENT_CELL = /^-?\d+[.,]\d{2,}$/;

const hasFraction = (text: string) => /[.,]\d/.test(text);
const hasTwoReadings = (text: string) => parseNumberReadings(text).length === 2;

function findCandidates(cells: string[], cellsPerValue: number): Candidate[] {
  return cells.flatMap((_, startIndex) => {
    const middleIndex = startIndex + cellsPerValue;
    const endIndex = middleIndex + cellsPerValue;
    const texts = [
      cells.slice(startIndex, middleIndex).join(' '),
      cells.slice(middleIndex, endIndex).join(' '),
    ] as const;
    const [first, second] = [
      readNumericValue(texts[0]),
      readNumericValue(texts[1]),
    ];
    return first === null || second === null
      ? []
      : [{startIndex, endIndex, texts, pair: [first, second] as const}];
  });
}

/**
 * Values that could be misread must share a notation: `122.698` is 122698 only beside the same
 * thousands separator, and `101 330` beside `500 590.5` is made of neighbouring columns.
 */
function isStereo70Candidate({texts, pair}: Candidate): boolean {
  const hasSameGrouping = texts[0].charAt(3) === texts[1].charAt(3);
  const isSpaceGrouped = texts.some(text => text.includes(' '));
  return (
    pair.every(hasStereo70Magnitude) &&
    (hasSameGrouping || !texts.some(hasTwoReadings)) &&
    (!isSpaceGrouped ||
      (hasSameGrouping && hasFraction(texts[0]) === hasFraction(texts[1])))
  );
}

/** Resolves three adjacent six-digit values: a height after the pair, or a point number before. */
function selectStereo70Candidate(
  candidates: Candidate[],
): Candidate | 'ambiguous' | undefined {
  const [first, second, ...others] = candidates;
  if (!first || !second) {
    return first;
  }
  if (others.length > 0 || second.startIndex !== first.startIndex + 1) {
    return 'ambiguous';
  }
  if (
    first.startIndex === 0 &&
    /^\d+$/.test(first.texts[0]) &&
    second.texts.every(hasFraction)
  ) {
    return second;
  }
  return hasTwoReadings(second.texts[1]) ? first : 'ambiguous';
}

/** Whole numbers are more often point numbers or sexagesimal parts than degrees. */
function selectDegreeCandidate(
  candidates: Candidate[],
  split: SplitLine,
): Candidate | undefined {
  const plausible = candidates.filter(
    ({pair}) => !pair.some(hasStereo70Magnitude) && isPlausiblePair(pair),
  );
  if (split.isSplitAtSpaces && split.cells.length === 2) {
    return plausible[0];
  }
  return (
    plausible.find(({texts}) => texts.every(hasFraction)) ??
    plausible.find(
      ({texts}) => !split.isSplitAtSpaces && texts.some(hasFraction),
    )
  );
}

/** Two values of one system, as opposed to a lone coordinate beside a length. */
function isOutOfRangeCandidate({texts, pair}: Candidate): boolean {
  const areMetres = pair.every(value => Math.abs(value) >= 10_000);
  const areDegrees =
    pair.every(value => Math.abs(value) <= 180) && texts.every(hasFraction);
  return (areMetres || areDegrees) && !isPlausiblePair(pair);
}

function findLabel(
  {cells, isSplitAtSpaces}: SplitLine,
  candidate: Candidate,
): string | undefined {
  const leadingCells = cells
    .slice(0, candidate.startIndex)
    .filter(cell => cell !== '' && !MEASUREMENT_CELL.test(cell));
  if (leadingCells.length > 0) {
    return isSplitAtSpaces
      ? leadingCells.join(' ')
      : leadingCells[leadingCells.length - 1];
  }
  return cells
    .slice(candidate.endIndex)
    .find(cell => cell !== '' && readNumericValue(cell) === null);
}

function createRow(
  line: string,
  split: SplitLine,
  candidate: Candidate,
): CoordinateRow {
  const {pair, texts} = candidate;
  const canBeLengths =
    !pair.some(hasStereo70Magnitude) && !texts.some(text => /\d{4}/.test(text));
  return {
    label: findLabel(split, candidate),
    pair,
    offset: line.indexOf(texts[0]),
    canBeLengths,
  };
}

/**
 * Finds the two adjacent coordinate columns of a line by their magnitude. Stereo 70 outranks
 * degrees, and a pair that can lie in Romania outranks one that cannot.
 */
export function readColumnRow(
  line: string,
): CoordinateRow | 'ambiguous' | null {
  const splits = splitLine(line).map(split => ({
    ...split,
    candidates: findCandidates(split.cells, 1),
  }));

  for (const split of splits) {
    const spaceGrouped = split.isSplitAtSpaces
      ? findCandidates(split.cells, 2)
      : [];
    const candidate = selectStereo70Candidate(
      [...split.candidates, ...spaceGrouped].filter(isStereo70Candidate),
    );
    if (candidate) {
      return candidate === 'ambiguous'
        ? candidate
        : createRow(line, split, candidate);
    }
  }
  for (const split of splits) {
    const candidate = selectDegreeCandidate(split.candidates, split);
    if (candidate) {
      return createRow(line, split, candidate);
    }
  }
  for (const split of splits) {
    const outOfRange = split.candidates.find(isOutOfRangeCandidate);
    if (outOfRange) {
      return createRow(line, split, outOfRange);
    }
  }
  return null;
}
