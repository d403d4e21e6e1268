/** Decimal degrees. The phone's WGS84 is treated as ETRS89. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** Metres. X is northing and Y is easting. */
export interface Stereo70Point {
  x70: number;
  y70: number;
}

/** A location in both coordinate systems. */
export type GeoPoint = LatLon & Stereo70Point;

export interface LatLonBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}
