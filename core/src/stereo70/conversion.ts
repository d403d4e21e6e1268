import proj4 from 'proj4';

import {interpolateGridShift} from './gridShift';
import type {GeoPoint, LatLon, Stereo70Point} from './types';

/**
 * EPSG:3844 with the 7-parameter datum shift EPSG:15994. The rotation signs are the opposite of
 * EPSG's, because proj4 uses the position vector convention.
 */
const projection = proj4(
  'WGS84',
  '+proj=sterea +lat_0=46 +lon_0=25 +k=0.99975 +x_0=500000 +y_0=500000 +units=m +ellps=krass ' +
    '+towgs84=2.3287,-147.0425,-92.0802,-0.3092483,0.32482185,0.49729934,5.68906266',
);

/**
 * The distortion grid is defined against TransDatRO's plane Helmert step, which differs from the
 * 7-parameter shift by up to 0.17 m. This least-squares fit of the difference has a residual
 * under 0.1 mm.
 */
function calculateHelmertOffset({x70, y70}: Stereo70Point): Stereo70Point {
  const u = (x70 - 500_000) / 100_000;
  const v = (y70 - 500_000) / 100_000;
  return {
    x70:
      -0.001229 -
      0.010526 * u +
      0.015018 * v +
      0.000365 * u * u +
      0.018212 * u * v -
      0.000298 * v * v,
    y70:
      -0.009135 -
      0.01502 * u -
      0.008585 * v -
      0.009106 * u * u +
      0.000655 * u * v +
      0.009051 * v * v,
  };
}

function calculateCorrection(point: Stereo70Point): Stereo70Point {
  const shift = interpolateGridShift(point);
  const offset = calculateHelmertOffset(point);
  return {x70: shift.x70 + offset.x70, y70: shift.y70 + offset.y70};
}

function unprojectPoint(point: Stereo70Point): LatLon {
  const correction = calculateCorrection(point);
  const {x: lon, y: lat} = projection.inverse({
    x: point.y70 - correction.y70,
    y: point.x70 - correction.x70,
  });
  return {lat, lon};
}

/** Agrees with ANCPI's TransDatRO within 1 mm. Throws if `lat` or `lon` is not finite. */
export function convertToStereo70({lat, lon}: LatLon): Stereo70Point {
  const {x: y70, y: x70} = projection.forward({x: lon, y: lat});
  const correction = calculateCorrection({x70, y70});
  return {x70: x70 + correction.x70, y70: y70 + correction.y70};
}

/** The inverse of `convertToStereo70`. Throws if `x70` or `y70` is not finite. */
export function convertToLatLon(point: Stereo70Point): LatLon {
  // The direct inverse is about 1 mm off; one refinement step removes that residual.
  const estimate = convertToStereo70(unprojectPoint(point));
  return unprojectPoint({
    x70: 2 * point.x70 - estimate.x70,
    y70: 2 * point.y70 - estimate.y70,
  });
}

export function createGeoPoint({lat, lon}: LatLon): GeoPoint {
  return {lat, lon, ...convertToStereo70({lat, lon})};
}

/** Returns degrees, negative in the west: true bearing = grid bearing + convergence. */
export function calculateMeridianConvergence({lat, lon}: LatLon): number {
  const origin = convertToStereo70({lat, lon});
  const north = convertToStereo70({lat: lat + 0.001, lon});
  return (
    (-Math.atan2(north.y70 - origin.y70, north.x70 - origin.x70) * 180) /
    Math.PI
  );
}
