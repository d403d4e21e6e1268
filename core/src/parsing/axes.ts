import {removeDiacritics} from '../formatting';
import {
  convertToLatLon,
  createGeoPoint,
  isLatLonInRomania,
  isStereo70InRomania,
  type GeoPoint,
} from '../stereo70';

/** Two coordinate values in the order in which they were written. */
export type ValuePair = readonly [number, number];

type AxisOrder = 'north_first' | 'east_first';

/** What a header, or the axis names next to the values, states about the order of a pair. */
export interface AxisOrders {
  stereo70?: AxisOrder;
  /** X and Y have no fixed meaning for degrees, but Romania's two ranges do not overlap. */
  degrees?: AxisOrder | 'by_range';
}

const AXIS_NAMES = {
  directions: [/^(nord|north|northing)$/, /^(est|east|easting)$/],
  initials: [/^n$/, /^e$/],
  planar: [/^(coord)?x(coord|m)?$/, /^(coord)?y(coord|m)?$/],
  geographic: [/^lat(itud\w*)?$/, /^(lon|long|lng|longitud\w*)$/],
} as const;

/** Words that can separate two direction names in a header, but not in a sentence. */
const HEADER_WORD =
  /^([xyne]|m|metr\w*|meters?|coord\w*|stereo|st|wgs|etrs|deg\w*|grade|ax\w*|point|pct)$/;

const INTERCARDINAL_DIRECTION = /(nord|north)-?(est|east)/g;

function findAxisOrder(
  words: string[],
  [northName, eastName]: readonly [RegExp, RegExp],
  interveningWord = /./,
): AxisOrder | undefined {
  const northIndex = words.findIndex(word => northName.test(word));
  const eastIndex = words.findIndex(word => eastName.test(word));
  const isHeader =
    northIndex >= 0 &&
    eastIndex >= 0 &&
    words
      .slice(
        Math.min(northIndex, eastIndex) + 1,
        Math.max(northIndex, eastIndex),
      )
      .every(word => interveningWord.test(word));
  if (!isHeader) {
    return undefined;
  }
  return northIndex < eastIndex ? 'north_first' : 'east_first';
}

/**
 * Returns null when `text` does not name both axes. Direction names outrank X and Y, because CAD
 * and GIS programs call the easting X.
 */
export function readAxisOrders(text: string): AxisOrders | null {
  const words = removeDiacritics(text)
    .toLowerCase()
    .replace(INTERCARDINAL_DIRECTION, '')
    .split(/[^a-z]+/)
    .filter(word => word !== '');
  const byDirection =
    findAxisOrder(words, AXIS_NAMES.directions, HEADER_WORD) ??
    findAxisOrder(words, AXIS_NAMES.initials, HEADER_WORD);
  const byPlanarName = findAxisOrder(words, AXIS_NAMES.planar);
  const byGeographicName = findAxisOrder(words, AXIS_NAMES.geographic);

  const stereo70 = byDirection ?? byPlanarName ?? byGeographicName;
  return stereo70
    ? {stereo70, degrees: byGeographicName ?? byDirection ?? 'by_range'}
    : null;
}

/** Every Stereo 70 value in Romania has six integer digits. */
export function hasStereo70Magnitude(value: number): boolean {
  return value >= 100_000 && value < 1_000_000;
}

/** Tests whether the values can be a location in Romania in either order. */
export function isPlausiblePair([first, second]: ValuePair): boolean {
  return (
    (hasStereo70Magnitude(first) && hasStereo70Magnitude(second)) ||
    isLatLonInRomania({
      lat: Math.max(first, second),
      lon: Math.min(first, second),
    })
  );
}

export function swapPair([first, second]: ValuePair): ValuePair {
  return [second, first];
}

/** Returns the pair with the northing or latitude first, which is also the default order. */
export function orderNorthFirst(
  pair: ValuePair,
  orders: AxisOrders | null,
): ValuePair {
  const order = pair.some(hasStereo70Magnitude)
    ? orders?.stereo70
    : orders?.degrees;
  const isEastFirst =
    order === 'by_range' ? pair[0] < pair[1] : order === 'east_first';
  return isEastFirst ? swapPair(pair) : pair;
}

/** Selects the coordinate system by range. Returns null outside Romania. */
export function createPointFromPair([north, east]: ValuePair): GeoPoint | null {
  const planar = {x70: north, y70: east};
  if (isStereo70InRomania(planar)) {
    return {...convertToLatLon(planar), ...planar};
  }
  const geographic = {lat: north, lon: east};
  return isLatLonInRomania(geographic) ? createGeoPoint(geographic) : null;
}
