import {randomUUID} from 'node:crypto';
import {
  convertToLatLon,
  convertToStereo70,
  type LatLon,
  type Stereo70Point,
} from '@hotar/core';

import type {ItemWrite} from '../src/items/schemas';

/** In the fields of Sânpetru, Brașov, where the preview starts. */
export const SANPETRU_FIELDS: LatLon = {lat: 45.7225, lon: 25.6405};

export function createVertices(
  points: readonly Stereo70Point[],
): ItemWrite['vertices'] {
  return points.map(point => ({
    ...convertToLatLon(point),
    source: 'gps',
    accuracyM: 3,
    deviceDistM: 0,
    capturedAt: '2026-05-01T08:00:00.000Z',
  }));
}

interface RectangleOptions {
  origin?: LatLon;
  /** The offset of the south-west corner from `origin`. */
  northM?: number;
  eastM?: number;
  widthM?: number;
  heightM?: number;
}

export function createRectangle({
  origin = SANPETRU_FIELDS,
  northM = 0,
  eastM = 0,
  widthM = 50,
  heightM = 40,
}: RectangleOptions = {}): ItemWrite['vertices'] {
  const start = convertToStereo70(origin);
  const x70 = start.x70 + northM;
  const y70 = start.y70 + eastM;
  return createVertices([
    {x70, y70},
    {x70, y70: y70 + widthM},
    {x70: x70 + heightM, y70: y70 + widthM},
    {x70: x70 + heightM, y70},
  ]);
}

/** A regular polygon with a radius of 200 m. */
export function createRegularPolygon(
  vertexCount: number,
): ItemWrite['vertices'] {
  const center = convertToStereo70(SANPETRU_FIELDS);
  return createVertices(
    Array.from({length: vertexCount}, (_, index) => {
      const angle = (2 * Math.PI * index) / vertexCount;
      return {
        x70: center.x70 + 200 * Math.cos(angle),
        y70: center.y70 + 200 * Math.sin(angle),
      };
    }),
  );
}

/** By default, the first write of a private 50 × 40 m parcel in Sânpetru. */
export function createItemWrite(overrides: Partial<ItemWrite> = {}): ItemWrite {
  return {
    id: randomUUID(),
    writeId: randomUUID(),
    baseWriteId: null,
    unacknowledgedWriteIds: [],
    kind: 'parcel',
    name: 'Lotul de la drum',
    note: '',
    landUse: 'arable',
    ownerNames: null,
    blockNumber: null,
    plotNumber: null,
    cadastralNumber: null,
    deedAreaM2: null,
    vertices: overrides.vertices ?? createRectangle(),
    pickedSiruta: null,
    visibility: 'private',
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}
