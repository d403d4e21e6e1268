import {
  calculateDistance,
  calculateSegmentDistance,
  findPolygonError,
  type Ring,
} from '../geometry';
import {convertToStereo70} from '../stereo70';
import type {CapturedVertex} from './capture';
import type {GpsFix} from './fix';

const MIN_STEP_M = 1;
const MIN_TOLERANCE_M = 0.5;
/** The minimum step and the tolerance grow with the reported accuracy, to absorb its noise. */
const STEP_TO_ACCURACY_RATIO = 1 / 2;
const TOLERANCE_TO_ACCURACY_RATIO = 1 / 6;
/** How far past its starting point a walked loop can end and still be closed automatically. */
const MAX_OVERSHOOT_M = 15;
/** Faster than a tractor on a field road. */
const MAX_SPEED_MPS = 15;
const MIN_GAP_DURATION_MS = 5000;
const MIN_GAP_LENGTH_M = 5;

/**
 * Classifies the step between two recordable fixes of a walk. A `jump` is a position error to skip.
 * A `gap` is a distance covered while fixes were missing or the recording `wasInterrupted`.
 */
export function classifyTrackStep(
  previous: GpsFix,
  next: GpsFix,
  wasInterrupted: boolean,
): 'continuous' | 'gap' | 'jump' {
  const distanceM = calculateDistance(
    convertToStereo70(previous),
    convertToStereo70(next),
  );
  // The device clock can be set back during a walk.
  const durationMs = Math.abs(next.timestampMs - previous.timestampMs);
  if (wasInterrupted || durationMs > MIN_GAP_DURATION_MS) {
    return distanceM > MIN_GAP_LENGTH_M ? 'gap' : 'continuous';
  }
  const maxDistanceM =
    (MAX_SPEED_MPS * durationMs) / 1000 + previous.accuracyM + next.accuracyM;
  return distanceM > maxDistanceM ? 'jump' : 'continuous';
}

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
 * A walked loop ends on its first vertex, or passes it and crosses itself there. Returns the number
 * of trailing vertices near the first one to remove for a valid ring without a repeat, or 0.
 */
export function countOvershootVertices(ring: Ring): number {
  for (let length = ring.length; length >= 3; length--) {
    const closingDistanceM = calculateDistance(ring[length - 1]!, ring[0]!);
    if (
      closingDistanceM >= MIN_STEP_M &&
      findPolygonError(ring.slice(0, length)) === null
    ) {
      return ring.length - length;
    }
    if (closingDistanceM > MAX_OVERSHOOT_M) {
      break;
    }
  }
  return 0;
}
