import {calculateDistance} from '../geometry';
import {calculateMeridianConvergence, type GeoPoint} from '../stereo70';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

const RELATIVE_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

type RelativeDirection = (typeof RELATIVE_DIRECTIONS)[number];
type CompassPoint = (typeof COMPASS_POINTS)[number];

export interface Guidance {
  distanceM: number;
  /** Clockwise from true north, in [0, 360). */
  trueBearingDeg: number;
  /** The differences in Stereo 70 X and Y. */
  northOffsetM: number;
  eastOffsetM: number;
}

export type Heading = {
  source: 'compass' | 'course' | 'north_up';
  trueHeadingDeg: number;
};

/** Below this speed the course that a receiver reports is mostly noise. */
const MIN_COURSE_SPEED_MPS = 0.7;

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest rotation from `fromDeg` to `toDeg`, in [-180, 180). */
export function calculateRotation(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** Returns the index of the sector that holds `degrees`, with sector 0 centred on 0°. */
function getSectorIndex(degrees: number, sectorCount: number): number {
  return (
    Math.round((normalizeDegrees(degrees) / 360) * sectorCount) % sectorCount
  );
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return (
    COMPASS_POINTS[getSectorIndex(bearingDeg, COMPASS_POINTS.length)] ?? 'north'
  );
}

/** `angleDeg` is clockwise from the direction in which the user faces. */
export function getRelativeDirection(angleDeg: number): RelativeDirection {
  return (
    RELATIVE_DIRECTIONS[getSectorIndex(angleDeg, RELATIVE_DIRECTIONS.length)] ??
    'ahead'
  );
}

export function calculateGuidance(
  position: GeoPoint,
  target: GeoPoint,
): Guidance {
  const northOffsetM = target.x70 - position.x70;
  const eastOffsetM = target.y70 - position.y70;
  const gridBearingDeg =
    (Math.atan2(eastOffsetM, northOffsetM) * 180) / Math.PI;
  return {
    distanceM: calculateDistance(position, target),
    trueBearingDeg: normalizeDegrees(
      gridBearingDeg + calculateMeridianConvergence(position),
    ),
    northOffsetM,
    eastOffsetM,
  };
}

/** Prefers the compass, then the direction of travel, then north-up. */
export function selectHeading(sensors: {
  magneticHeadingDeg: number | null;
  declinationDeg: number;
  courseDeg: number | null;
  speedMps: number | null;
}): Heading {
  const {magneticHeadingDeg, declinationDeg, courseDeg, speedMps} = sensors;
  if (magneticHeadingDeg !== null) {
    return {
      source: 'compass',
      trueHeadingDeg: normalizeDegrees(magneticHeadingDeg + declinationDeg),
    };
  }
  if (courseDeg !== null && (speedMps ?? 0) >= MIN_COURSE_SPEED_MPS) {
    return {source: 'course', trueHeadingDeg: courseDeg};
  }
  return {source: 'north_up', trueHeadingDeg: 0};
}
