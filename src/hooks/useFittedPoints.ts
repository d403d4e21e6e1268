import type {LatLon} from '@hotar/core';
import {useEffect, useRef} from 'react';
import {useWindowDimensions} from 'react-native';

import type {MapCameraController} from './useMapCamera';

/** The panel changes height with its content, and the fit must use the new map padding. */
const LAYOUT_DELAY_MS = 150;
/** Of the window's height: it clears the pills on a tall phone, and leaves room on a short one. */
const MARGIN_RATIO = 0.055;

/** Fits the map to the current `points` whenever `fitKey` changes. Null leaves the map alone. */
export function useFittedPoints(
  {fitPoints}: MapCameraController,
  points: readonly LatLon[] | null,
  fitKey: string | undefined,
  maxZoom?: number,
): void {
  const {height, fontScale} = useWindowDimensions();
  const latestPoints = useRef(points);
  useEffect(() => {
    latestPoints.current = points;
  });

  useEffect(() => {
    const timer = setTimeout(() => {
      if (latestPoints.current) {
        fitPoints(latestPoints.current, {
          maxZoom,
          marginDp: height * MARGIN_RATIO,
        });
      }
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fitKey, fitPoints, maxZoom, height, fontScale]);
}
