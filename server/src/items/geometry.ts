import {
  calculateArea,
  calculatePerimeter,
  convertToStereo70,
  findPolygonError,
  isLatLonInRomania,
  type LatLon,
} from '@hotar/core';

import {ApiError} from '../http/errors';
import type {Item, ItemWrite} from './schemas';

export type ItemGeometry = Pick<Item, 'vertices' | 'areaM2' | 'perimeterM'>;

/** Validates the shape and recomputes every derived value from latitude and longitude. */
export function deriveGeometry(write: ItemWrite): ItemGeometry {
  if (!write.vertices.every(isLatLonInRomania)) {
    throw new ApiError('outside_romania');
  }
  const vertices = write.vertices.map((vertex, seq) => ({
    seq,
    ...vertex,
    ...convertToStereo70(vertex),
    capturedAt: new Date(vertex.capturedAt).toISOString(),
  }));

  if (write.kind === 'point') {
    if (vertices.length !== 1 || write.visibility === 'public') {
      throw new ApiError('invalid_point');
    }
    return {vertices, areaM2: null, perimeterM: null};
  }
  const polygonError = findPolygonError(vertices);
  if (polygonError) {
    throw new ApiError(polygonError);
  }
  return {
    vertices,
    areaM2: calculateArea(vertices),
    perimeterM: calculatePerimeter(vertices),
  };
}

/** Formats one position as a point and more as a closed polygon. */
export function formatWkt(positions: readonly LatLon[]): string {
  const coordinates = positions.map(({lat, lon}) => `${lon} ${lat}`);
  return coordinates.length === 1
    ? `POINT(${coordinates[0]})`
    : `POLYGON((${coordinates.join(',')},${coordinates[0]}))`;
}

export function haveSamePositions(
  first: readonly LatLon[],
  second: readonly LatLon[],
): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({lat, lon}, index) =>
        lat === second[index]?.lat && lon === second[index]?.lon,
    )
  );
}
