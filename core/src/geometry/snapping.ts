import {convertToStereo70, type LatLon} from '../stereo70';
import {calculateDistance} from './measurements';

export const SNAP_DISTANCE_M = 1.5;

/** Over 3 m on both axes in Romania. It spares the projection of distant candidates. */
const PREFILTER_DEGREES = 0.00005;

/** Returns the candidate nearest to `position` within 1.5 m, or `null`. */
export function findSnapTarget<Candidate extends LatLon>(
  position: LatLon,
  candidates: readonly Candidate[],
): Candidate | null {
  const point = convertToStereo70(position);
  let target: Candidate | null = null;
  let targetDistanceM = SNAP_DISTANCE_M;
  for (const candidate of candidates) {
    const isNear =
      Math.abs(candidate.lat - position.lat) < PREFILTER_DEGREES &&
      Math.abs(candidate.lon - position.lon) < PREFILTER_DEGREES;
    const distanceM = isNear
      ? calculateDistance(point, convertToStereo70(candidate))
      : Infinity;
    if (distanceM <= targetDistanceM) {
      target = candidate;
      targetDistanceM = distanceM;
    }
  }
  return target;
}
