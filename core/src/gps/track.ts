import {
  calculateDistance,
  calculateSegmentDistance,
  findPolygonError,
  type Ring,
} from '../geometry';
import type {CapturedVertex} from './capture';

const MIN_STEP_M = 1;
const MIN_TOLERANCE_M = 0.5;
/** The minimum step and the tolerance grow with the reported accuracy, to absorb its noise. */
const STEP_TO_ACCURACY_RATIO = 1 / 2;
const TOLERANCE_TO_ACCURACY_RATIO = 1 / 6;
/** How far past its starting point a walked loop can end and still be closed automatically. */
const MAX_OVERSHOOT_M = 15;

/**
 * The samples since the last final vertex of a walked track. The first is that vertex, and the
 * last is the provisional vertex that follows the walker.
 */
export type TrackWindow = readonly CapturedVertex[];

export interface TrackStep {
  trackWindow: TrackWindow;
  /** Whether `vertices` replace the provisional vertex, rather than follow the last vertex. */
  replacesLastVertex: boolean;
  vertices: CapturedVertex[];
}

/**
 * Simplifies a track as it is walked, with the opening window algorithm: when a sample strays from
 * the straight line by more than the tolerance, the farthest one becomes a final vertex.
 * Returns `null` when `sample` is too close to the previous one to add anything.
 */
export function extendTrack(
  trackWindow: TrackWindow,
  sample: CapturedVertex,
): TrackStep | null {
  const anchor = trackWindow[0];
  const previous = trackWindow[trackWindow.length - 1];
  const accuracyM = sample.accuracyM ?? 0;
  const minStepM = Math.max(MIN_STEP_M, accuracyM * STEP_TO_ACCURACY_RATIO);
  if (previous && calculateDistance(previous, sample) < minStepM) {
    return null;
  }
  const samples = [...trackWindow, sample];
  if (!anchor || trackWindow.length === 1) {
    return {
      trackWindow: samples,
      replacesLastVertex: false,
      vertices: [sample],
    };
  }

  const deviations = trackWindow.map(point =>
    calculateSegmentDistance(point, anchor, sample),
  );
  const maxDeviationM = Math.max(...deviations);
  if (
    maxDeviationM <=
    Math.max(MIN_TOLERANCE_M, accuracyM * TOLERANCE_TO_ACCURACY_RATIO)
  ) {
    return {trackWindow: samples, replacesLastVertex: true, vertices: [sample]};
  }
  const farthestIndex = deviations.indexOf(maxDeviationM);
  return {
    trackWindow: samples.slice(farthestIndex),
    replacesLastVertex: true,
    vertices: [trackWindow[farthestIndex]!, sample],
  };
}

/**
 * A loop that is walked past its starting point crosses itself there. Returns the number of
 * trailing vertices near the first one whose removal makes `ring` valid, or 0.
 */
export function countOvershootVertices(ring: Ring): number {
  if (findPolygonError(ring) !== 'edges_cross') {
    return 0;
  }
  for (let length = ring.length - 1; length >= 3; length--) {
    if (calculateDistance(ring[length]!, ring[0]!) > MAX_OVERSHOOT_M) {
      break;
    }
    if (findPolygonError(ring.slice(0, length)) === null) {
      return ring.length - length;
    }
  }
  return 0;
}
