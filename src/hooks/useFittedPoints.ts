import type {LatLon} from '@hotar/core';
import {useEffect, useRef} from 'react';

import type {MapCameraController} from './useMapCamera';

/** The panel changes height with its content, and the fit must use the new map padding. */
const LAYOUT_DELAY_MS = 150;

/** Fits the map to the current `points` whenever `fitKey` changes. Null leaves the map alone. */
export function useFittedPoints(
  {fitPoints}: MapCameraController,
  points: readonly LatLon[] | null,
  fitKey: string | undefined,
  maxZoom?: number,
): void {
  const latestPoints = useRef(points);
  useEffect(() => {
    latestPoints.current = points;
  });

  useEffect(() => {
    const timer = setTimeout(() => {
      if (latestPoints.current) {
        fitPoints(latestPoints.current, {maxZoom, marginDp: 32});
      }
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fitKey, fitPoints, maxZoom]);
}
