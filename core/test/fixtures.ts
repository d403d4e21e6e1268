import type {CapturedVertex, GpsFix} from '../src/gps';
import {convertToLatLon, type Stereo70Point} from '../src/stereo70';

export const START_MS = Date.UTC(2027, 0, 11, 10);

/** A point at the given offset in metres from X 330000, Y 590000. */
export function createPoint(northM: number, eastM: number): Stereo70Point {
  return {x70: 330_000 + northM, y70: 590_000 + eastM};
}

/** The vertices of a 50 × 40 m rectangle, in ring order. */
export const A = createPoint(0, 0);
export const B = createPoint(0, 50);
export const C = createPoint(40, 50);
export const D = createPoint(40, 0);

export function createCircle(
  radiusM: number,
  vertexCount: number,
): Stereo70Point[] {
  return Array.from({length: vertexCount}, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return createPoint(radiusM * Math.cos(angle), radiusM * Math.sin(angle));
  });
}

export function createFix(
  point: Stereo70Point,
  overrides: Partial<GpsFix> = {},
): GpsFix {
  return {
    ...convertToLatLon(point),
    accuracyM: 3,
    timestampMs: START_MS,
    ...overrides,
  };
}

export function createCapturedVertex(
  point: Stereo70Point,
  overrides: Partial<CapturedVertex> = {},
): CapturedVertex {
  return {
    ...point,
    ...convertToLatLon(point),
    source: 'gps',
    accuracyM: 3,
    deviceDistM: 0,
    capturedAt: new Date(START_MS).toISOString(),
    ...overrides,
  };
}
