import type {LatLon} from '@hotar/core';

import type {MapCamera, MapHandle, ScreenPoint} from './map';
import {calculateFitCamera, clampZoom, type MapFrame} from './mapProjection';

/** The operations of a map engine that is ready. */
export interface MapDriver {
  getFrame(): MapFrame;
  /** The current zoom, or the target zoom while the camera is animating. */
  getZoom(): number;
  setCamera(camera: MapCamera, isAnimated: boolean): void;
  getScreenPoint(coordinate: LatLon): Promise<ScreenPoint | null>;
  getCoordinate(point: ScreenPoint): Promise<LatLon | null>;
}

export interface MapController {
  handle: MapHandle;
  /** Connects the engine and applies the last camera that was requested. */
  attach(driver: MapDriver): void;
  detach(): void;
}

type CameraRequest = (frame: MapFrame, currentZoom: number) => MapCamera;

/** Implements `MapHandle` for any map engine, deferring moves until it is ready. */
export function createMapController(initialCamera: MapCamera): MapController {
  let driver: MapDriver | null = null;
  let pendingRequest: CameraRequest = () => initialCamera;

  function requestCamera(request: CameraRequest, isAnimated = true) {
    if (driver) {
      driver.setCamera(
        request(driver.getFrame(), driver.getZoom()),
        isAnimated,
      );
    } else {
      pendingRequest = request;
    }
  }

  return {
    handle: {
      moveTo(center, {zoom, isAnimated} = {}) {
        requestCamera(
          (_frame, currentZoom) => ({
            center: {lat: center.lat, lon: center.lon},
            zoom: clampZoom(zoom ?? currentZoom),
          }),
          isAnimated,
        );
      },
      fitPoints(points, options = {}) {
        if (points.length > 0) {
          requestCamera(
            frame => calculateFitCamera(points, frame, options),
            options.isAnimated,
          );
        }
      },
      getScreenPoint: async coordinate =>
        driver ? driver.getScreenPoint(coordinate) : null,
      getCoordinate: async point =>
        driver ? driver.getCoordinate(point) : null,
    },
    attach(readyDriver) {
      driver = readyDriver;
      requestCamera(pendingRequest, false);
    },
    detach() {
      driver = null;
    },
  };
}
