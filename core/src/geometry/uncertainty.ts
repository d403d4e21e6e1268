import type {Stereo70Point} from '../stereo70';
import {
  calculateArea,
  calculateDistance,
  calculatePerimeter,
} from './measurements';
import type {Vertex} from './vertex';

type MeasuredRing = readonly (Stereo70Point & Pick<Vertex, 'accuracyM'>)[];

/** Accuracy assumed for a vertex placed on satellite imagery, and for one without `accuracyM`. */
export const IMAGERY_ACCURACY_M = 2;

/** Ratio of the 68% radius that phones report to the standard deviation of each axis. */
const RADIUS_TO_SIGMA_RATIO = 1.515;
/** Lower bound per metre of perimeter, because closely spaced vertices have correlated errors. */
const CORRELATED_ERROR_FACTOR = 0.35;
/** Perimeter² / area of a rectangle whose sides are in the ratio 1:10. */
const NARROW_STRIP_ELONGATION = 48.4;

/** Estimates the standard deviation of the area, in m². */
export function estimateAreaUncertainty(ring: MeasuredRing): number {
  if (ring.length < 3) {
    return 0;
  }
  let sigmaSum = 0;
  let variance = 0;
  ring.forEach((vertex, index) => {
    const sigma =
      (vertex.accuracyM ?? IMAGERY_ACCURACY_M) / RADIUS_TO_SIGMA_RATIO;
    const previous = ring[(index + ring.length - 1) % ring.length]!;
    const next = ring[(index + 1) % ring.length]!;
    sigmaSum += sigma;
    variance += (sigma * calculateDistance(previous, next)) ** 2 / 4;
  });
  const lowerBound =
    CORRELATED_ERROR_FACTOR *
    (sigmaSum / ring.length) *
    calculatePerimeter(ring);
  return Math.max(Math.sqrt(variance), lowerBound);
}

/** A narrow strip's area is very sensitive to errors in its width. */
export function isNarrowStrip(ring: MeasuredRing): boolean {
  return (
    calculatePerimeter(ring) ** 2 >
    NARROW_STRIP_ELONGATION * calculateArea(ring)
  );
}

export interface DeedComparison {
  /** Measured area minus deed area. */
  differenceM2: number;
  /** Twice the standard deviation of the measured area. */
  toleranceM2: number;
  isWithinTolerance: boolean;
}

export function compareWithDeedArea(
  ring: MeasuredRing,
  deedAreaM2: number,
): DeedComparison {
  const differenceM2 = calculateArea(ring) - deedAreaM2;
  const toleranceM2 = 2 * estimateAreaUncertainty(ring);
  return {
    differenceM2,
    toleranceM2,
    isWithinTolerance: Math.abs(differenceM2) <= toleranceM2,
  };
}
