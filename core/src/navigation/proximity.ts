import {
  calculateSegmentDistance,
  calculateStereo70Bounds,
  type Ring,
} from '../geometry';
import type {Stereo70Point} from '../stereo70';

export const NEAR_DISTANCE_M = 200;
/** Hysteresis: GPS jitter at the threshold must not alternate the two kinds of directions. */
const FAR_DISTANCE_M = 240;

function calculateBoundsDistance(
  {x70, y70}: Stereo70Point,
  shape: Ring,
): number {
  const bounds = calculateStereo70Bounds(shape);
  return Math.hypot(
    Math.max(bounds.minX70 - x70, 0, x70 - bounds.maxX70),
    Math.max(bounds.minY70 - y70, 0, y70 - bounds.maxY70),
  );
}

/**
 * Tests whether directions are by bearing instead of by road. `shape` is a parcel's ring or one
 * point. A user who crosses a large parcel stays near, however far its vertices are.
 */
export function isNearShape(
  position: Stereo70Point,
  shape: Ring,
  wasNear: boolean,
): boolean {
  if (wasNear) {
    return calculateBoundsDistance(position, shape) <= FAR_DISTANCE_M;
  }
  return shape.some(
    (vertex, index) =>
      calculateSegmentDistance(
        position,
        vertex,
        shape[(index + 1) % shape.length] ?? vertex,
      ) <= NEAR_DISTANCE_M,
  );
}
