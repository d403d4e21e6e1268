import type {LatLon} from '@hotar/core';

import type {MapCamera, MapViewport, ScreenPoint} from '@/services';
import {calculateViewport, projectToScreen} from '@/services/mapProjection';

import type {LeafletDriver} from './leafletDriver';

/** Every map that is ready, in mount order. */
export const readyMaps = new Set<LeafletDriver>();

/** Acts on the top map: the last mounted one that is visible. */
export interface BrowserMapControls {
  isReady(): boolean;
  /** The position of `coordinate` in page pixels, for a mouse click. */
  getPagePoint(coordinate: LatLon): ScreenPoint;
  getViewport(): MapViewport;
  setView(camera: MapCamera): void;
}

function findTopMap() {
  return [...readyMaps].findLast(({map}) =>
    map.getContainer().checkVisibility({visibilityProperty: true}),
  );
}

function getTopMap() {
  const driver = findTopMap();
  if (!driver) {
    throw new Error('No visible MapView is ready');
  }
  return driver;
}

export const browserMapControls: BrowserMapControls = {
  isReady: () => findTopMap() !== undefined,
  getPagePoint(coordinate) {
    const {map, getCamera, getFrame} = getTopMap();
    const {left, top} = map.getContainer().getBoundingClientRect();
    const {x, y} = projectToScreen(coordinate, getCamera(), getFrame());
    return {x: left + x, y: top + y};
  },
  getViewport() {
    const {getCamera, getFrame} = getTopMap();
    return calculateViewport(getCamera(), getFrame(), false);
  },
  setView: camera => getTopMap().setCameraByGesture(camera),
};
