import type {LatLonBounds} from '@hotar/core';
import {replaceEqualDeep} from '@tanstack/react-query';

import type {PublicParcel} from '@/generated';

export type {PublicParcel};

/** About 2.3 km. In a wider view, a typical parcel is too small to see or tap. */
const MAX_VIEWPORT_WIDTH_DEGREES = 0.03;
/** Cells of about 55 × 40 m. */
const GRID_CELLS_PER_DEGREE = 2000;

/**
 * Formats `bounds` as a bbox parameter, rounded outwards so that a small move
 * repeats the last request. Returns null when the view is too wide.
 */
export function formatViewportBbox({
  west,
  south,
  east,
  north,
}: LatLonBounds): string | null {
  const width = east - west;
  if (width <= 0 || width > MAX_VIEWPORT_WIDTH_DEGREES) {
    return null;
  }
  const roundDown = (degrees: number) =>
    Math.floor(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  const roundUp = (degrees: number) =>
    Math.ceil(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  return [
    roundDown(west),
    roundDown(south),
    roundUp(east),
    roundUp(north),
  ].join();
}

/**
 * Keeps the object of each unchanged parcel, so that the map redraws only the
 * others. The order is by ID, because reordering moves native map views.
 */
export function reuseUnchangedParcels(
  previousParcels: PublicParcel[],
  nextParcels: PublicParcel[],
): PublicParcel[] {
  const previousById = new Map(
    previousParcels.map(parcel => [parcel.id, parcel]),
  );
  return nextParcels
    .map(parcel => replaceEqualDeep(previousById.get(parcel.id), parcel))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}
