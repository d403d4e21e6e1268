import {calculateArea, calculateDistance, findPolygonError} from '../geometry';
import type {LabelledPoint} from './coordinateText';

const SAME_POINT_DISTANCE_M = 0.005;

export interface PointList {
  points: LabelledPoint[];
  /** Null when the points, in their order, do not form a valid polygon. */
  areaM2: number | null;
}

/** Drops the last point if it repeats the first, as plans do to close an outline. */
export function createPointList(parsedPoints: LabelledPoint[]): PointList {
  const [first, last] = [
    parsedPoints[0],
    parsedPoints[parsedPoints.length - 1],
  ];
  const isClosed =
    first &&
    last &&
    first !== last &&
    calculateDistance(first, last) < SAME_POINT_DISTANCE_M;
  const points = isClosed ? parsedPoints.slice(0, -1) : parsedPoints;
  return {
    points,
    areaM2: findPolygonError(points) ? null : calculateArea(points),
  };
}

/** The plan's own label, or else the one-based position in the list. */
export function getPointLabel(
  points: readonly LabelledPoint[],
  index: number,
): string {
  return points[index]?.label ?? String(index + 1);
}
