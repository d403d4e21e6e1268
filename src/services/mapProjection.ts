import type {LatLon} from '@hotar/core';

import type {
  EdgeInsets,
  FitOptions,
  MapCamera,
  MapViewport,
  ScreenPoint,
} from './map';

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 20;

const DEFAULT_FIT_MARGIN_DP = 48;
const DEFAULT_FIT_MAX_ZOOM = 19;
const WORLD_SIZE_DP = 256;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The size of a map view in dp, and the edges that other views cover. */
export interface MapFrame {
  width: number;
  height: number;
  padding: EdgeInsets;
}

export function resolvePadding(padding: Partial<EdgeInsets> = {}): EdgeInsets {
  const {top = 0, right = 0, bottom = 0, left = 0} = padding;
  return {top, right, bottom, left};
}

/** Web Mercator position in dp at zoom 0. */
function projectToWorld({lat, lon}: LatLon): ScreenPoint {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: WORLD_SIZE_DP * (0.5 + lon / 360),
    y: WORLD_SIZE_DP * (0.5 - mercatorY / (2 * Math.PI)),
  };
}

function unprojectFromWorld({x, y}: ScreenPoint): LatLon {
  const mercatorY = (0.5 - y / WORLD_SIZE_DP) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lon: (x / WORLD_SIZE_DP - 0.5) * 360,
  };
}

/** The screen point of the camera's centre. */
export function getFocusPoint({width, height, padding}: MapFrame): ScreenPoint {
  return {
    x: (width + padding.left - padding.right) / 2,
    y: (height + padding.top - padding.bottom) / 2,
  };
}

export function projectToScreen(
  coordinate: LatLon,
  camera: MapCamera,
  frame: MapFrame,
): ScreenPoint {
  const point = projectToWorld(coordinate);
  const center = projectToWorld(camera.center);
  const focus = getFocusPoint(frame);
  const scale = 2 ** camera.zoom;
  return {
    x: focus.x + (point.x - center.x) * scale,
    y: focus.y + (point.y - center.y) * scale,
  };
}

export function unprojectFromScreen(
  point: ScreenPoint,
  camera: MapCamera,
  frame: MapFrame,
): LatLon {
  const center = projectToWorld(camera.center);
  const focus = getFocusPoint(frame);
  const scale = 2 ** camera.zoom;
  return unprojectFromWorld({
    x: center.x + (point.x - focus.x) / scale,
    y: center.y + (point.y - focus.y) / scale,
  });
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

function getRange(values: number[]) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return {middle: (min + max) / 2, size: max - min};
}

/** The camera that shows all `points`, of which there is at least one. */
export function calculateFitCamera(
  points: readonly LatLon[],
  {width, height, padding}: MapFrame,
  {
    marginDp = DEFAULT_FIT_MARGIN_DP,
    maxZoom = DEFAULT_FIT_MAX_ZOOM,
  }: FitOptions = {},
): MapCamera {
  const worldPoints = points.map(projectToWorld);
  const xRange = getRange(worldPoints.map(point => point.x));
  const yRange = getRange(worldPoints.map(point => point.y));
  // The margin takes at most half of a small visible area.
  const subtractMargin = (sizeDp: number) =>
    Math.max(sizeDp - 2 * marginDp, sizeDp / 2, 1);
  const scale = Math.min(
    subtractMargin(width - padding.left - padding.right) / xRange.size,
    subtractMargin(height - padding.top - padding.bottom) / yRange.size,
  );
  return {
    center: unprojectFromWorld({x: xRange.middle, y: yRange.middle}),
    zoom: clampZoom(Math.min(Math.log2(scale), maxZoom)),
  };
}

export function calculateViewport(
  camera: MapCamera,
  frame: MapFrame,
  isGesture: boolean,
): MapViewport {
  const northWest = unprojectFromScreen({x: 0, y: 0}, camera, frame);
  const southEast = unprojectFromScreen(
    {x: frame.width, y: frame.height},
    camera,
    frame,
  );
  const parallelLengthM =
    EQUATOR_LENGTH_M * Math.cos(camera.center.lat * RADIANS_PER_DEGREE);
  return {
    ...camera,
    bounds: {
      west: northWest.lon,
      south: southEast.lat,
      east: southEast.lon,
      north: northWest.lat,
    },
    metersPerDp: parallelLengthM / (WORLD_SIZE_DP * 2 ** camera.zoom),
    isGesture,
  };
}
