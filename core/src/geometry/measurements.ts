import type {LatLon, LatLonBounds, Stereo70Point} from '../stereo70';

/** The vertices of a polygon, without repeating the first one at the end. */
export type Ring = readonly Stereo70Point[];

export interface Stereo70Bounds {
  minX70: number;
  minY70: number;
  maxX70: number;
  maxY70: number;
}

/** Planar distance in metres. */
export function calculateDistance(
  from: Stereo70Point,
  to: Stereo70Point,
): number {
  const deltaX = to.x70 - from.x70;
  const deltaY = to.y70 - from.y70;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Shoelace formula in m², positive when the ring runs clockwise on a north-up map. */
export function calculateSignedArea(ring: Ring): number {
  // Coordinates relative to the first vertex avoid cancellation between products near 1e11.
  const origin = ring[0]!;
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index++) {
    const previous = ring[index - 1]!;
    const current = ring[index]!;
    doubleArea +=
      (previous.x70 - origin.x70) * (current.y70 - origin.y70) -
      (current.x70 - origin.x70) * (previous.y70 - origin.y70);
  }
  return doubleArea / 2;
}

/** Planar area in m². It is meaningless for a self-intersecting ring. */
export function calculateArea(ring: Ring): number {
  return Math.abs(calculateSignedArea(ring));
}

/** Element `i` is the length in metres from vertex `i` to the next; the last one closes the ring. */
export function calculateSideLengths(ring: Ring): number[] {
  return ring.map((vertex, index) =>
    calculateDistance(vertex, ring[(index + 1) % ring.length]!),
  );
}

/** Length of the closed ring in metres. */
export function calculatePerimeter(ring: Ring): number {
  let perimeter = 0;
  let previous = ring[ring.length - 1]!;
  for (let index = 0; index < ring.length; index++) {
    perimeter += calculateDistance(previous, ring[index]!);
    previous = ring[index]!;
  }
  return perimeter;
}

/** Area centroid of a non-empty ring; the mean of its vertices when it encloses no area. */
export function calculateCentroid(ring: Ring): Stereo70Point {
  const origin = ring[0]!;
  const signedArea = calculateSignedArea(ring);
  const isDegenerate = Math.abs(signedArea) < 1e-6;
  let sumX = 0;
  let sumY = 0;
  ring.forEach((vertex, index) => {
    const next = ring[(index + 1) % ring.length]!;
    const [x0, y0] = [vertex.x70 - origin.x70, vertex.y70 - origin.y70];
    const [x1, y1] = [next.x70 - origin.x70, next.y70 - origin.y70];
    const weight = isDegenerate
      ? 1 / (2 * ring.length)
      : (x0 * y1 - x1 * y0) / (6 * signedArea);
    sumX += (x0 + x1) * weight;
    sumY += (y0 + y1) * weight;
  });
  return {x70: origin.x70 + sumX, y70: origin.y70 + sumY};
}

export function calculateStereo70Bounds(
  points: readonly Stereo70Point[],
): Stereo70Bounds {
  const bounds = {
    minX70: Infinity,
    minY70: Infinity,
    maxX70: -Infinity,
    maxY70: -Infinity,
  };
  for (const {x70, y70} of points) {
    bounds.minX70 = Math.min(bounds.minX70, x70);
    bounds.minY70 = Math.min(bounds.minY70, y70);
    bounds.maxX70 = Math.max(bounds.maxX70, x70);
    bounds.maxY70 = Math.max(bounds.maxY70, y70);
  }
  return bounds;
}

export function calculateLatLonBounds(points: readonly LatLon[]): LatLonBounds {
  const bounds = {
    west: Infinity,
    south: Infinity,
    east: -Infinity,
    north: -Infinity,
  };
  for (const {lat, lon} of points) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** Distance in metres from `point` to the nearest point of the segment from `start` to `end`. */
export function calculateSegmentDistance(
  point: Stereo70Point,
  start: Stereo70Point,
  end: Stereo70Point,
): number {
  const deltaX = end.x70 - start.x70;
  const deltaY = end.y70 - start.y70;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection =
    (point.x70 - start.x70) * deltaX + (point.y70 - start.y70) * deltaY;
  const t =
    squaredLength === 0
      ? 0
      : Math.min(1, Math.max(0, projection / squaredLength));
  return calculateDistance(point, {
    x70: start.x70 + t * deltaX,
    y70: start.y70 + t * deltaY,
  });
}
