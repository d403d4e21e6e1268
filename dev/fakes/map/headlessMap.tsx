import type {LatLon} from '@hotar/core';
import {useEffect, type ComponentType} from 'react';
import {Pressable, View} from 'react-native';

import type {
  MapCamera,
  MapKit,
  MapMarkerProps,
  MapViewport,
  MapViewProps,
} from '@/services';
import {
  calculateViewport,
  projectToScreen,
  resolvePadding,
  unprojectFromScreen,
} from '@/services/mapProjection';
import {useMapController} from '@/services/useMapController';

const MAP_SIZE = {width: 390, height: 844};

/** Acts as the user on the map that was mounted last. */
export interface HeadlessMapControls {
  press(coordinate: LatLon): void;
  setView(camera: MapCamera): void;
  getViewport(): MapViewport;
}

/** A shape renders as a `View` that carries its props, for tests to query. */
function createShape<Props extends object>(
  testID: string,
): ComponentType<Props> {
  return function HeadlessShape(props) {
    return <View testID={testID} {...props} />;
  };
}

function HeadlessMarker({testID = 'map-marker', ...props}: MapMarkerProps) {
  return props.onPress ? (
    <Pressable testID={testID} accessibilityRole="button" {...props} />
  ) : (
    <View testID={testID} {...props} />
  );
}

/** A map kit without a display: a 390 × 844 dp map that is ready on mount. */
export function createHeadlessMapKit(): {
  kit: MapKit;
  controls: HeadlessMapControls;
} {
  const mountedMaps: HeadlessMapControls[] = [];

  function getTopMap() {
    const map = mountedMaps.at(-1);
    if (!map) {
      throw new Error('No MapView is mounted');
    }
    return map;
  }

  function HeadlessMapView(props: MapViewProps) {
    const {controller, propsRef} = useMapController(props);

    useEffect(() => {
      let camera = propsRef.current.initialCamera;
      const getFrame = () => ({
        ...MAP_SIZE,
        padding: resolvePadding(propsRef.current.padding),
      });
      function moveCamera(nextCamera: MapCamera, isGesture: boolean) {
        camera = nextCamera;
        propsRef.current.onCameraMoveStart?.({isGesture});
        propsRef.current.onCameraIdle?.(
          calculateViewport(camera, getFrame(), isGesture),
        );
      }
      const map: HeadlessMapControls = {
        press: coordinate => propsRef.current.onPress?.(coordinate),
        setView: nextCamera => moveCamera(nextCamera, true),
        getViewport: () => calculateViewport(camera, getFrame(), false),
      };

      mountedMaps.push(map);
      controller.attach({
        getFrame,
        getZoom: () => camera.zoom,
        setCamera: nextCamera => moveCamera(nextCamera, false),
        getScreenPoint: async coordinate =>
          projectToScreen(coordinate, camera, getFrame()),
        getCoordinate: async point =>
          unprojectFromScreen(point, camera, getFrame()),
      });
      propsRef.current.onReady?.();
      return () => {
        controller.detach();
        mountedMaps.splice(mountedMaps.indexOf(map), 1);
      };
    }, [controller, propsRef]);

    return (
      <View
        testID={props.testID ?? 'map'}
        accessibilityLabel={props.accessibilityLabel}>
        {props.children}
      </View>
    );
  }

  return {
    kit: {
      MapView: HeadlessMapView,
      Polygon: createShape('map-polygon'),
      Polyline: createShape('map-polyline'),
      Circle: createShape('map-circle'),
      Marker: HeadlessMarker,
    },
    controls: {
      press: coordinate => getTopMap().press(coordinate),
      setView: camera => getTopMap().setView(camera),
      getViewport: () => getTopMap().getViewport(),
    },
  };
}
