import {calculateDistance, convertToStereo70, type LatLon} from '@hotar/core';
import {useStore} from 'jotai';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';

import {devicePositionAtom} from '@/atoms/location';
import type {
  FitOptions,
  MapCamera,
  MapHandle,
  MapViewport,
  MoveOptions,
} from '@/services';

const ROMANIA_CAMERA: MapCamera = {center: {lat: 45.9, lon: 25}, zoom: 5.6};
const FIELD_ZOOM = 18.5;
/** While following, the map stays still until the position is this far from its centre. */
const FOLLOW_TOLERANCE_DP = 90;
/** Below this zoom, following also zooms in. */
const MIN_FOLLOW_ZOOM = 15;

interface MapCameraOptions {
  /** What the map shows first. Without points it shows the user, or else Romania. */
  initialPoints?: readonly LatLon[];
  /** Whether the map follows the user until they pan it. Default: when there are no points. */
  isInitiallyFollowing?: boolean;
  followZoom?: number;
}

export type MapCameraController = ReturnType<typeof useMapCamera>;

/** The camera of a `MapFrame`. A GPS fix moves it without rendering the screen. */
export function useMapCamera({
  initialPoints = [],
  isInitiallyFollowing = initialPoints.length === 0,
  followZoom = FIELD_ZOOM,
}: MapCameraOptions = {}) {
  const store = useStore();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [isFollowing, setIsFollowing] = useState(isInitiallyFollowing);
  const [initialView] = useState(() => {
    const center = initialPoints[0] ?? store.get(devicePositionAtom);
    return {
      points: initialPoints,
      camera: center ? {center, zoom: followZoom} : ROMANIA_CAMERA,
    };
  });

  useEffect(() => {
    if (!isFollowing || !viewport) {
      return;
    }
    const followPosition = () => {
      const position = store.get(devicePositionAtom);
      if (!position) {
        return;
      }
      if (viewport.zoom < Math.min(MIN_FOLLOW_ZOOM, followZoom - 1)) {
        mapRef.current?.moveTo(position, {zoom: followZoom, isAnimated: false});
        return;
      }
      const offsetM = calculateDistance(
        position,
        convertToStereo70(viewport.center),
      );
      if (offsetM > FOLLOW_TOLERANCE_DP * viewport.metersPerDp) {
        mapRef.current?.moveTo(position);
      }
    };
    return store.sub(devicePositionAtom, followPosition);
  }, [isFollowing, viewport, followZoom, store]);

  const actions = useMemo(
    () => ({
      stopFollowing: () => setIsFollowing(false),
      moveTo(center: LatLon, options?: MoveOptions) {
        setIsFollowing(false);
        mapRef.current?.moveTo(center, options);
      },
      fitPoints(points: readonly LatLon[], options?: FitOptions) {
        setIsFollowing(false);
        mapRef.current?.fitPoints(points, options);
      },
      /** Centres on the user and follows them again. */
      recenter() {
        const position = store.get(devicePositionAtom);
        setIsFollowing(true);
        if (position) {
          mapRef.current?.moveTo(position, {zoom: followZoom});
        }
      },
    }),
    [followZoom, store],
  );

  /** `MapFrame` calls this once, when it knows how much of the map its panel covers. */
  const showInitialView = useCallback(() => {
    const {points, camera} = initialView;
    if (points.length > 0) {
      mapRef.current?.fitPoints(points, {isAnimated: false});
    } else {
      mapRef.current?.moveTo(camera.center, {
        zoom: camera.zoom,
        isAnimated: false,
      });
    }
  }, [initialView]);

  return {
    ...actions,
    mapRef,
    viewport,
    setViewport,
    isFollowing,
    initialCamera: initialView.camera,
    showInitialView,
  };
}
