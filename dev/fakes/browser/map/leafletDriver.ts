import {map as createMap, type Map as LeafletMap} from 'leaflet';

import type {EdgeInsets, MapCamera, MapViewProps} from '@/services';
import type {MapDriver} from '@/services/mapController';
import {
  calculateViewport,
  getFocusPoint,
  MAX_ZOOM,
  MIN_ZOOM,
  projectToScreen,
  resolvePadding,
  unprojectFromScreen,
  type MapFrame,
} from '@/services/mapProjection';

import {convertToLatLng} from './leafletContext';

export interface LeafletDriver extends MapDriver {
  map: LeafletMap;
  getCamera(): MapCamera;
  /** Moves the camera as if the user had panned and zoomed. */
  setCameraByGesture(camera: MapCamera): void;
  /** Keeps the camera's centre in the middle of the padded area, as Android does. */
  setPadding(padding: EdgeInsets): void;
}

/** Creates a Leaflet map in `container` and reports its events to the props. */
export function createLeafletDriver(
  container: HTMLElement,
  getProps: () => MapViewProps,
): LeafletDriver {
  const {initialCamera} = getProps();
  const map = createMap(container, {
    center: convertToLatLng(initialCamera.center),
    zoom: initialCamera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    keyboard: false,
    trackResize: false,
    // Without animation the camera is final as soon as a call returns.
    fadeAnimation: false,
    zoomAnimation: false,
    inertia: false,
  });
  let isGesture = true;
  let padding = resolvePadding(getProps().padding);

  function getFrame(): MapFrame {
    const {x: width, y: height} = map.getSize();
    return {width, height, padding};
  }

  function getCamera(): MapCamera {
    const {x, y} = getFocusPoint(getFrame());
    const {lat, lng} = map.containerPointToLatLng([x, y]);
    return {center: {lat, lon: lng}, zoom: map.getZoom()};
  }

  function setCameraByGesture(camera: MapCamera) {
    const frame = getFrame();
    const viewCenter = unprojectFromScreen(
      {x: frame.width / 2, y: frame.height / 2},
      camera,
      frame,
    );
    map.setView(convertToLatLng(viewCenter), camera.zoom, {animate: false});
  }

  map.on('click', ({latlng}) =>
    getProps().onPress?.({lat: latlng.lat, lon: latlng.lng}),
  );
  map.on('movestart', () => getProps().onCameraMoveStart?.({isGesture}));
  map.on('moveend', () =>
    getProps().onCameraIdle?.(
      calculateViewport(getCamera(), getFrame(), isGesture),
    ),
  );

  function moveWithoutGesture(move: () => void) {
    isGesture = false;
    move();
    isGesture = true;
  }

  // A hidden screen has no size, and keeps its camera for when it returns.
  const resizeObserver = new ResizeObserver(() => {
    if (container.clientWidth > 0) {
      moveWithoutGesture(() => map.invalidateSize());
    }
  });
  resizeObserver.observe(container);
  map.on('unload', () => resizeObserver.disconnect());

  return {
    map,
    getFrame,
    getCamera,
    getZoom: () => map.getZoom(),
    setCamera: camera => moveWithoutGesture(() => setCameraByGesture(camera)),
    setCameraByGesture,
    setPadding(nextPadding) {
      const camera = getCamera();
      padding = nextPadding;
      moveWithoutGesture(() => setCameraByGesture(camera));
    },
    getScreenPoint: async coordinate =>
      projectToScreen(coordinate, getCamera(), getFrame()),
    getCoordinate: async point =>
      unprojectFromScreen(point, getCamera(), getFrame()),
  };
}
