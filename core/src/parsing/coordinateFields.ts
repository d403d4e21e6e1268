import type {GeoPoint} from '../stereo70';
import {
  createPointFromPair,
  orderNorthFirst,
  readAxisOrders,
  swapPair,
  type ValuePair,
} from './axes';
import {readRow} from './lines';
import {readMarkedValue} from './markedRow';
import {normalizeTypography} from './numbers';

/** The text of the X or latitude field, and of the Y or longitude field. */
interface CoordinateFields {
  north: string;
  east: string;
}

type CoordinateFieldsResult =
  | {status: 'unreadable'; fieldNames: (keyof CoordinateFields)[]}
  /** `values` holds the northing or latitude, then the easting or longitude. */
  | {status: 'read'; values: ValuePair};

const normalizeField = (text: string) => normalizeTypography(text).trim();

/** Returns the location of `values` in the given and in the swapped order; null outside Romania. */
export function locatePair(values: ValuePair): {
  point: GeoPoint | null;
  swappedPoint: GeoPoint | null;
} {
  return {
    point: createPointFromPair(values),
    swappedPoint:
      values[0] === values[1] ? null : createPointFromPair(swapPair(values)),
  };
}

/** Returns the values, north first, if `text` holds a whole pair instead of one value. */
function parseCoordinatePair(text: string): ValuePair | null {
  const line = normalizeField(text);
  const row = readMarkedValue(line) ? null : readRow(line);
  return row && row !== 'ambiguous'
    ? orderNorthFirst(row.pair, row.axisOrders ?? null)
    : null;
}

/** Reads one value from each field, or a whole pair that was pasted into either. */
export function parseCoordinateFields(
  fields: CoordinateFields,
): CoordinateFieldsResult {
  const [northText, eastText] = [
    normalizeField(fields.north),
    normalizeField(fields.east),
  ];
  const pastedPair =
    parseCoordinatePair(northText) ?? parseCoordinatePair(eastText);
  if (pastedPair) {
    return {status: 'read', values: pastedPair};
  }
  const values = {
    north: readMarkedValue(northText),
    east: readMarkedValue(eastText),
  };
  const {north, east} = values;
  if (!north || !east) {
    const fieldNames = (['north', 'east'] as const).filter(
      name => !values[name],
    );
    return {status: 'unreadable', fieldNames};
  }
  const axisOrders = readAxisOrders(`${north.axisName} ${east.axisName}`);
  return {
    status: 'read',
    values: orderNorthFirst([north.value, east.value], axisOrders),
  };
}
