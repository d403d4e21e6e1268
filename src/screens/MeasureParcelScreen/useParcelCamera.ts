import {
  calculateDistance,
  convertToLatLon,
  type LatLon,
  MAX_DEVICE_DISTANCE_M,
  type Stereo70Point,
} from '@hotar/core';
import {useStore} from 'jotai';
import {useCallback, useEffect, useState} from 'react';

import {devicePositionAtom} from '@/atoms/location';
import {MEASURING_ZOOM} from '@/constants/measure';
import {useMapCamera} from '@/hooks/useMapCamera';

/** The overview is fitted again after the user has moved this far. */
const REFIT_DISTANCE_M = 10;
const OVERVIEW_MARGIN_DP = 32;

export type ParcelCamera = ReturnType<typeof useParcelCamera>;

/** Adds an overview mode, which keeps the parcel and the 20 m circle in view as the user moves. */
export function useParcelCamera(vertices: readonly LatLon[]) {
  const store = useStore();
  const camera = useMapCamera({
    initialPoints: vertices,
    followZoom: MEASURING_ZOOM,
  });
  const {fitPoints, moveTo, viewport} = camera;
  const [overviewPosition, setOverviewPosition] =
    useState<Stereo70Point | null>(null);

  const showOverview = useCallback(() => {
    const position = store.get(devicePositionAtom);
    if (position) {
      const circleBounds = [-MAX_DEVICE_DISTANCE_M, MAX_DEVICE_DISTANCE_M].map(
        offsetM =>
          convertToLatLon({
            x70: position.x70 + offsetM,
            y70: position.y70 + offsetM,
          }),
      );
      fitPoints([...vertices, ...circleBounds], {
        marginDp: OVERVIEW_MARGIN_DP,
        maxZoom: MEASURING_ZOOM,
      });
      setOverviewPosition(position);
    }
  }, [vertices, fitPoints, store]);

  useEffect(() => {
    if (overviewPosition) {
      return store.sub(devicePositionAtom, () => {
        const position = store.get(devicePositionAtom);
        if (
          position &&
          calculateDistance(position, overviewPosition) > REFIT_DISTANCE_M
        ) {
          showOverview();
        }
      });
    }
  }, [overviewPosition, showOverview, store]);

  return {
    ...camera,
    showOverview,
    stopFollowing() {
      setOverviewPosition(null);
      camera.stopFollowing();
    },
    recenter() {
      setOverviewPosition(null);
      camera.recenter();
    },
    showVertex(vertex: LatLon) {
      setOverviewPosition(null);
      moveTo(vertex, {zoom: Math.max(viewport?.zoom ?? 0, MEASURING_ZOOM)});
    },
  };
}
