import type {LatLon} from '@hotar/core';

/** A short displacement on the ground, along true north and east. */
export interface GroundOffset {
  northM: number;
  eastM: number;
}

/** Lengths of one degree on the WGS84 ellipsoid, from their cosine series. */
function getDegreeLengths(lat: number): GroundOffset {
  const radians = (lat * Math.PI) / 180;
  return {
    northM: 111_132.92 - 559.82 * Math.cos(2 * radians),
    eastM: 111_412.84 * Math.cos(radians) - 93.5 * Math.cos(3 * radians),
  };
}

export function applyOffset(origin: LatLon, offset: GroundOffset): LatLon {
  const degree = getDegreeLengths(origin.lat);
  return {
    lat: origin.lat + offset.northM / degree.northM,
    lon: origin.lon + offset.eastM / degree.eastM,
  };
}

export function calculateOffset(origin: LatLon, target: LatLon): GroundOffset {
  const degree = getDegreeLengths(origin.lat);
  return {
    northM: (target.lat - origin.lat) * degree.northM,
    eastM: (target.lon - origin.lon) * degree.eastM,
  };
}
