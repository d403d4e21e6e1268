import {hasCrossingEdges} from './crossings';
import {calculateArea, type Ring} from './measurements';

export type PolygonErrorCode =
  'too_few_vertices' | 'edges_cross' | 'area_too_small';

export const MIN_PARCEL_VERTEX_COUNT = 3;
const MIN_PARCEL_AREA_M2 = 1;

/** Returns why `ring` is not a valid parcel, or `null` when it is valid. */
export function findPolygonError(ring: Ring): PolygonErrorCode | null {
  if (ring.length < MIN_PARCEL_VERTEX_COUNT) {
    return 'too_few_vertices';
  }
  if (hasCrossingEdges(ring)) {
    return 'edges_cross';
  }
  return calculateArea(ring) >= MIN_PARCEL_AREA_M2 ? null : 'area_too_small';
}
