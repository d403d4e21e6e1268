import {calculateCentroid, convertToLatLon, type GeoPoint} from '@hotar/core';

/** The centroid of a parcel, or the first of several separate points. `points` is not empty. */
export function getCenterPoint(
  points: readonly GeoPoint[],
  isParcel: boolean,
): GeoPoint {
  if (points[0] && !isParcel) {
    return points[0];
  }
  const centroid = calculateCentroid(points);
  return {...centroid, ...convertToLatLon(centroid)};
}
