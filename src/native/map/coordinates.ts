import type {LatLon} from '@hotar/core';
import type {Camera, LatLng} from 'react-native-maps';

import type {MapCamera} from '@/services';

export function convertToLatLng({lat, lon}: LatLon): LatLng {
  return {latitude: lat, longitude: lon};
}

export function convertFromLatLng({latitude, longitude}: LatLng): LatLon {
  return {lat: latitude, lon: longitude};
}

/** Android requires `heading` and `pitch`. */
export function convertToGoogleCamera({center, zoom}: MapCamera): Camera {
  return {center: convertToLatLng(center), zoom, heading: 0, pitch: 0};
}
