import type {LatLon} from '../stereo70';

export interface GpsFix extends LatLon {
  /** Radius of the 68% confidence circle, in metres. */
  accuracyM: number;
  /** Epoch milliseconds on the device clock. */
  timestampMs: number;
}

/** A fix with a worse accuracy is not recorded. */
export const MAX_FIX_ACCURACY_M = 20;
export const MAX_FIX_AGE_MS = 10_000;

/** Rejects impossible values. iOS occasionally reports one coordinate as 0. */
export function isFixPlausible({lat, lon, accuracyM}: GpsFix): boolean {
  return (
    lat !== 0 &&
    lon !== 0 &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    accuracyM > 0 &&
    Number.isFinite(accuracyM)
  );
}

export function isFixFresh(fix: GpsFix, nowMs: number): boolean {
  return Math.abs(nowMs - fix.timestampMs) <= MAX_FIX_AGE_MS;
}

/** Whether the fix is good enough to contribute to a GPS vertex at `nowMs`. */
export function isFixRecordable(fix: GpsFix, nowMs: number): boolean {
  return (
    isFixPlausible(fix) &&
    isFixFresh(fix, nowMs) &&
    fix.accuracyM <= MAX_FIX_ACCURACY_M
  );
}
