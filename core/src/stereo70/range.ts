import type {LatLon, LatLonBounds, Stereo70Point} from './types';

export const ROMANIA_BOUNDS: LatLonBounds = {
  west: 20.2,
  south: 43.6,
  east: 29.8,
  north: 48.3,
};

export function isWithinBounds(
  {lat, lon}: LatLon,
  bounds: LatLonBounds,
): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lon >= bounds.west &&
    lon <= bounds.east
  );
}

/** Tests Romania's bounding box, which includes parts of the neighbouring countries. */
export function isLatLonInRomania(point: LatLon): boolean {
  return isWithinBounds(point, ROMANIA_BOUNDS);
}

/** Tests the range of Stereo 70 values that Romania occupies. */
export function isStereo70InRomania({x70, y70}: Stereo70Point): boolean {
  return x70 >= 200_000 && x70 <= 800_000 && y70 >= 100_000 && y70 <= 900_000;
}
