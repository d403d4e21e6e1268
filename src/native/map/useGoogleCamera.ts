import {useCallback, useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type MapView from 'react-native-maps';

import type {MapViewProps} from '@/services';
import {calculateViewport, resolvePadding} from '@/services/mapProjection';
import {useMapController} from '@/services/useMapController';

import {
  convertFromLatLng,
  convertToGoogleCamera,
  convertToLatLng,
} from './coordinates';

const ANIMATION_DURATION_MS = 350;

/** The library's calls reject when the native view is detached or gone. */
const resolveToNull = () => null;

/** Connects the `MapHandle` and the camera callbacks to the Google map. */
export function useGoogleCamera(props: MapViewProps) {
  const {controller, propsRef} = useMapController(props);
  const mapRef = useRef<MapView>(null);
  const sizeRef = useRef({width: 0, height: 0});
  const zoomRef = useRef(props.initialCamera.zoom);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const [metersPerDp, setMetersPerDp] = useState(1);
  const isReady = isMapReady && hasSize;

  const getFrame = useCallback(
    () => ({
      ...sizeRef.current,
      padding: resolvePadding(propsRef.current.padding),
    }),
    [propsRef],
  );

  const reportViewport = useCallback(
    async (isGesture: boolean) => {
      const camera = await mapRef.current?.getCamera().catch(resolveToNull);
      if (camera?.zoom === undefined) {
        return;
      }
      zoomRef.current = camera.zoom;
      const viewport = calculateViewport(
        {center: convertFromLatLng(camera.center), zoom: camera.zoom},
        getFrame(),
        isGesture,
      );
      setMetersPerDp(2 ** Math.round(Math.log2(viewport.metersPerDp)));
      propsRef.current.onCameraIdle?.(viewport);
    },
    [getFrame, propsRef],
  );

  // Android dereferences null when a call precedes `onMapReady`.
  useEffect(() => {
    const map = mapRef.current;
    if (!isReady || !map) {
      return;
    }
    controller.attach({
      getFrame,
      getZoom: () => zoomRef.current,
      setCamera(camera, isAnimated) {
        zoomRef.current = camera.zoom;
        if (isAnimated) {
          map.animateCamera(convertToGoogleCamera(camera), {
            duration: ANIMATION_DURATION_MS,
          });
        } else {
          map.setCamera(convertToGoogleCamera(camera));
        }
      },
      getScreenPoint: coordinate =>
        map
          .pointForCoordinate(convertToLatLng(coordinate))
          .catch(resolveToNull),
      getCoordinate: point =>
        map.coordinateForPoint(point).then(convertFromLatLng, resolveToNull),
    });
    propsRef.current.onReady?.();
    // No idle event follows when the first camera equals the initial one.
    reportViewport(false);
    return controller.detach;
  }, [isReady, controller, getFrame, propsRef, reportViewport]);

  return {
    mapRef,
    handle: controller.handle,
    propsRef,
    metersPerDp,
    handleMapReady: () => setIsMapReady(true),
    handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
      if (layout.width > 0 && layout.height > 0) {
        sizeRef.current = {width: layout.width, height: layout.height};
        setHasSize(true);
      }
    },
    handleCameraIdle(isGesture: boolean) {
      if (isReady) {
        reportViewport(isGesture);
      }
    },
  };
}
