import {MAX_FIX_AGE_MS} from '@hotar/core';

/** The most by which delivery delay varies between consecutive live fixes. */
const MAX_DELAY_JITTER_MS = 500;
/** Fixes closer together than this cannot tell a wrong clock from a cached burst. */
const MIN_FIX_SPACING_MS = 2 * MAX_DELAY_JITTER_MS;

/**
 * Returns a function that converts a fix's time to the device clock, or to
 * `null` for a stale fix.
 *
 * A fix can carry satellite time while the device clock is wrong. Live fixes
 * then all appear equally old, whereas a cached fix appears old once.
 */
export function createFixClock() {
  let reference: {timestampMs: number; ageMs: number} | null = null;

  return function convertToDeviceTime(timestampMs: number): number | null {
    const ageMs = Date.now() - timestampMs;
    if (Math.abs(ageMs) <= MAX_FIX_AGE_MS / 2) {
      reference = null;
      return timestampMs;
    }
    if (!reference || Math.abs(ageMs - reference.ageMs) > MAX_DELAY_JITTER_MS) {
      reference = {timestampMs, ageMs};
      return null;
    }
    return timestampMs - reference.timestampMs >= MIN_FIX_SPACING_MS
      ? Date.now()
      : null;
  };
}
