import {calculateDistance, type Vertex, type VertexSource} from '../geometry';
import {
  convertToStereo70,
  createGeoPoint,
  isLatLonInRomania,
  type LatLon,
} from '../stereo70';
import {type GpsFix, isFixFresh, isFixPlausible} from './fix';

/** A vertex can be placed or moved only this close to the device. */
export const MAX_DEVICE_DISTANCE_M = 20;

/** A vertex that has no index in a ring yet. */
export type CapturedVertex = Omit<Vertex, 'seq'>;

export type CaptureError =
  | {code: 'no_fresh_fix'}
  | {code: 'outside_romania'}
  | {code: 'too_far'; distanceM: number};

export type CaptureResult =
  | {vertex: CapturedVertex; error?: never}
  | {vertex?: never; error: CaptureError};

export interface CaptureRequest {
  /** The final position, after any snapping. */
  position: LatLon;
  source: VertexSource;
  accuracyM: number;
  deviceFix: GpsFix | null;
  nowMs: number;
}

/** Creates a vertex if it passes the 20 m rule against a fix that is at most 10 s old. */
export function captureVertex({
  position,
  source,
  accuracyM,
  deviceFix,
  nowMs,
}: CaptureRequest): CaptureResult {
  if (
    !deviceFix ||
    !isFixPlausible(deviceFix) ||
    !isFixFresh(deviceFix, nowMs)
  ) {
    return {error: {code: 'no_fresh_fix'}};
  }
  const point = createGeoPoint(position);
  const deviceDistM = calculateDistance(point, convertToStereo70(deviceFix));
  if (deviceDistM > MAX_DEVICE_DISTANCE_M) {
    return {error: {code: 'too_far', distanceM: deviceDistM}};
  }
  if (!isLatLonInRomania(point)) {
    return {error: {code: 'outside_romania'}};
  }
  const capturedAt = new Date(nowMs).toISOString();
  return {vertex: {...point, source, accuracyM, deviceDistM, capturedAt}};
}
