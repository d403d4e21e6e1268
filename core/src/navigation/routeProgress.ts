import {calculateDistance, calculateSegmentDistance} from '../geometry';
import type {LatLon, Stereo70Point} from '../stereo70';

/** The number of decimals in the encoded polyline of a route. */
export const ROUTE_POLYLINE_PRECISION = 6;

export const MANEUVER_TYPES = [
  'depart',
  'straight',
  'slight_left',
  'left',
  'slight_right',
  'right',
  'u_turn',
  'roundabout',
  'ferry',
  'arrive',
] as const;

export type ManeuverType = (typeof MANEUVER_TYPES)[number];

export interface Maneuver {
  type: ManeuverType;
  instruction: string;
  /** The point of the route's shape at which the maneuver starts. */
  shapeIndex: number;
  /** The travel time to the next maneuver. */
  durationS: number;
}

export interface RoadRoute {
  /** At least two points. */
  shape: readonly LatLon[];
  maneuvers: readonly Maneuver[];
}

export interface RouteProgress {
  /** The user is beside the segment that starts at this index of the shape. */
  segmentIndex: number;
  distanceFromRouteM: number;
  remainingDistanceM: number;
  remainingDurationS: number;
  nextManeuver: Maneuver | null;
  nextManeuverDistanceM: number;
}

const METRES_PER_DEGREE = 111_195;
/** Where a route passes twice within this distance, the earlier pass is the current one. */
const PARALLEL_PASS_TOLERANCE_M = 25;
const ORIGIN: Stereo70Point = {x70: 0, y70: 0};

/**
 * Equirectangular metres from `origin`. Accurate to about 0.3% over one segment, and cheap enough
 * for every point of a long route on every fix, which the Stereo 70 transformation is not.
 */
function projectLocally(point: LatLon, origin: LatLon): Stereo70Point {
  return {
    x70: (point.lat - origin.lat) * METRES_PER_DEGREE,
    y70:
      (point.lon - origin.lon) *
      METRES_PER_DEGREE *
      Math.cos((origin.lat * Math.PI) / 180),
  };
}

function findSegmentIndex(distancesM: number[], startIndex: number): number {
  const getDistance = (index: number) => distancesM[index] ?? Infinity;
  const thresholdM =
    distancesM.reduce((lowest, value) => Math.min(lowest, value)) +
    PARALLEL_PASS_TOLERANCE_M;
  const aheadIndex = distancesM.findIndex(
    (distanceM, index) => index >= startIndex && distanceM <= thresholdM,
  );
  let index =
    aheadIndex >= 0
      ? aheadIndex
      : distancesM.findIndex(distanceM => distanceM <= thresholdM);
  while (getDistance(index + 1) <= getDistance(index)) {
    index++;
  }
  return index;
}

/** `previousSegmentIndex` is from the previous result for the same route. */
export function calculateRouteProgress(
  {shape, maneuvers}: RoadRoute,
  position: LatLon,
  previousSegmentIndex = 0,
): RouteProgress {
  const segments = shape.slice(1).map((end, index) => {
    const start = shape[index] ?? end;
    const localEnd = projectLocally(end, position);
    return {
      lengthM: calculateDistance(ORIGIN, projectLocally(end, start)),
      distanceM: calculateSegmentDistance(
        ORIGIN,
        projectLocally(start, position),
        localEnd,
      ),
      endDistanceM: calculateDistance(ORIGIN, localEnd),
    };
  });
  const segmentIndex = findSegmentIndex(
    segments.map(segment => segment.distanceM),
    previousSegmentIndex,
  );
  const {
    lengthM = 0,
    distanceM = 0,
    endDistanceM = 0,
  } = segments[segmentIndex] ?? {};
  const segmentRemainderM = Math.min(
    lengthM,
    Math.sqrt(Math.max(0, endDistanceM ** 2 - distanceM ** 2)),
  );
  const sumLengths = (startIndex: number, endIndex: number) =>
    segments
      .slice(startIndex, endIndex)
      .reduce((sum, segment) => sum + segment.lengthM, 0);

  const pending = maneuvers.filter(
    maneuver => maneuver.shapeIndex > segmentIndex,
  );
  const current = maneuvers[maneuvers.length - pending.length - 1];
  const nextShapeIndex = pending[0]?.shapeIndex ?? segments.length;
  const nextManeuverDistanceM =
    segmentRemainderM + sumLengths(segmentIndex + 1, nextShapeIndex);
  const currentLengthM = sumLengths(current?.shapeIndex ?? 0, nextShapeIndex);
  const currentDurationS =
    currentLengthM > 0
      ? ((current?.durationS ?? 0) * nextManeuverDistanceM) / currentLengthM
      : 0;

  return {
    segmentIndex,
    distanceFromRouteM: distanceM,
    remainingDistanceM:
      segmentRemainderM + sumLengths(segmentIndex + 1, segments.length),
    remainingDurationS: pending.reduce(
      (sum, maneuver) => sum + maneuver.durationS,
      currentDurationS,
    ),
    nextManeuver: pending[0] ?? null,
    nextManeuverDistanceM,
  };
}
