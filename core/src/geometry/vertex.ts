import type {GeoPoint} from '../stereo70';

export const VERTEX_SOURCES = ['gps', 'digitized'] as const;
export type VertexSource = (typeof VERTEX_SOURCES)[number];

export interface Vertex extends GeoPoint {
  /** Zero-based index in the ring. Users see `seq + 1`. */
  seq: number;
  source: VertexSource;
  /** Radius of the 68% confidence circle, in metres. */
  accuracyM?: number | null;
  /** Planar distance from the device's fix at capture time, in metres. */
  deviceDistM: number;
  /** ISO 8601 timestamp. */
  capturedAt: string;
}
