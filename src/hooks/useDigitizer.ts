import {
  type CaptureResult,
  captureVertex,
  IMAGERY_ACCURACY_M,
  type LatLon,
} from '@hotar/core';
import {useStore} from 'jotai';

import {devicePositionAtom} from '@/atoms/location';

import {useIsOnline} from './useIsOnline';

/** Returns a function that turns a position on the imagery into a vertex, under the 20 m rule. */
export function useDigitizer(): (position: LatLon) => CaptureResult {
  const store = useStore();
  const isOnline = useIsOnline();

  return position => {
    const deviceFix = store.get(devicePositionAtom);
    // Offline there may be no imagery, so the user can only aim relative to the fix.
    const accuracyM =
      isOnline || !deviceFix ? IMAGERY_ACCURACY_M : deviceFix.accuracyM;
    return captureVertex({
      position,
      source: 'digitized',
      accuracyM,
      deviceFix,
      nowMs: Date.now(),
    });
  };
}
