import {
  calculateDistance,
  type GeoPoint,
  isWithinBounds,
  type LatLon,
} from '@hotar/core';

import type {MapViewport} from '@/services';

const MIN_VERTEX_SPACING_DP = 30;
/** Wider, so that the markers of a walked or detailed outline do not hide it. */
const DENSE_VERTEX_SPACING_DP = 64;
const DENSE_RING_VERTEX_COUNT = 12;
const MAX_VERTEX_MARKER_COUNT = 60;
const MIN_LABELED_SIDE_LENGTH_DP = 84;
const MAX_SIDE_LABEL_COUNT = 30;

type Viewport = Pick<MapViewport, 'bounds' | 'metersPerDp'>;

export interface SideLabel {
  index: number;
  position: LatLon;
  lengthM: number;
}

/** Returns the indexes of the visible vertices whose markers do not overlap, starting from `priorityIndex`. */
export function selectMarkerIndexes(
  vertices: readonly GeoPoint[],
  {bounds, metersPerDp}: Viewport,
  priorityIndex = 0,
): number[] {
  const spacingDp =
    vertices.length > DENSE_RING_VERTEX_COUNT
      ? DENSE_VERTEX_SPACING_DP
      : MIN_VERTEX_SPACING_DP;
  const selected: {index: number; vertex: GeoPoint}[] = [];
  for (const index of [priorityIndex, ...vertices.keys()]) {
    const vertex = vertices[index];
    if (
      vertex &&
      isWithinBounds(vertex, bounds) &&
      selected.every(
        other =>
          calculateDistance(vertex, other.vertex) >= spacingDp * metersPerDp,
      )
    ) {
      selected.push({index, vertex});
    }
    if (selected.length === MAX_VERTEX_MARKER_COUNT) {
      break;
    }
  }
  return selected
    .map(({index}) => index)
    .sort((first, second) => first - second);
}

/** Returns a label for each visible side that is long enough on screen to hold one. */
export function selectSideLabels(
  vertices: readonly GeoPoint[],
  {bounds, metersPerDp}: Viewport,
): SideLabel[] {
  // Two vertices have one side, not a second one that closes the ring.
  const starts = vertices.length > 2 ? vertices : vertices.slice(0, -1);
  return starts
    .flatMap((start, index) => {
      const end = vertices[(index + 1) % vertices.length] ?? start;
      const lengthM = calculateDistance(start, end);
      const position = {
        lat: (start.lat + end.lat) / 2,
        lon: (start.lon + end.lon) / 2,
      };
      return lengthM >= MIN_LABELED_SIDE_LENGTH_DP * metersPerDp &&
        isWithinBounds(position, bounds)
        ? [{index, position, lengthM}]
        : [];
    })
    .slice(0, MAX_SIDE_LABEL_COUNT);
}
