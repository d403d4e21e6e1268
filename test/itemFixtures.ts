import {convertToLatLon, type Stereo70Point, type Vertex} from '@hotar/core';

import type {NewItem} from '../src/sync/item';

/** In the fields of Sânpetru, Brașov. */
export const PARCEL_ORIGIN: Stereo70Point = {x70: 469_400, y70: 549_950};

export function createVertices(points: Stereo70Point[]): Vertex[] {
  return points.map((point, seq) => ({
    ...point,
    ...convertToLatLon(point),
    seq,
    source: 'gps',
    accuracyM: 3,
    deviceDistM: 0,
    capturedAt: '2026-05-04T08:00:00.000Z',
  }));
}

/** A 50 × 40 m rectangle with its south-west vertex at `origin`. */
export function createRectangle({x70, y70} = PARCEL_ORIGIN): Vertex[] {
  return createVertices([
    {x70, y70},
    {x70, y70: y70 + 50},
    {x70: x70 + 40, y70: y70 + 50},
    {x70: x70 + 40, y70},
  ]);
}

export function createNewParcel(overrides: Partial<NewItem> = {}): NewItem {
  return {
    kind: 'parcel',
    name: 'Orchard',
    landUse: 'arable',
    vertices: createRectangle(),
    ...overrides,
  };
}

export function createNewPoint(overrides: Partial<NewItem> = {}): NewItem {
  return {
    kind: 'point',
    name: 'Boundary stone',
    vertices: createVertices([PARCEL_ORIGIN]),
    ...overrides,
  };
}
