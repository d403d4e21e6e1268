import type {LatLon} from '@hotar/core';

/** One degree of latitude on the sphere that Google Maps uses. */
const METERS_PER_DEGREE = 111_195;
const CIRCLE_SEGMENT_COUNT = 72;

const getLongitudeScale = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** A closed line around `center`. */
export function createCircleOutline(center: LatLon, radiusM: number): LatLon[] {
  const radiusDeg = radiusM / METERS_PER_DEGREE;
  return Array.from({length: CIRCLE_SEGMENT_COUNT + 1}, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return {
      lat: center.lat + radiusDeg * Math.cos(angle),
      lon:
        center.lon +
        (radiusDeg * Math.sin(angle)) / getLongitudeScale(center.lat),
    };
  });
}

/** The length of a line in metres, accurate enough for drawing. */
export function estimateLength(points: readonly LatLon[]): number {
  const lengthDeg = points.reduce((sum, {lat, lon}, index) => {
    const previous = points[index - 1] ?? {lat, lon};
    const eastDeg = (lon - previous.lon) * getLongitudeScale(lat);
    return sum + Math.hypot(lat - previous.lat, eastDeg);
  }, 0);
  return lengthDeg * METERS_PER_DEGREE;
}
