import {
  convertToStereo70,
  hasGridCoverage,
  isLatLonInRomania,
  type GeoPoint,
} from '@hotar/core';
import {atom} from 'jotai';

import type {LocationFix, LocationPermissionStatus} from '@/services';

export type DevicePosition = LocationFix & GeoPoint;

export type LocationStatus =
  | 'checking'
  | Exclude<LocationPermissionStatus, 'granted'>
  | 'disabled'
  | 'waiting'
  | 'outside'
  | 'ready';

/** Null until the first check has answered. */
export const locationPermissionAtom = atom<LocationPermissionStatus | null>(
  null,
);

export const isLocationDisabledAtom = atom(false);

/** The last fix received, whatever its age. */
export const lastFixAtom = atom<LocationFix | null>(null);

export const isLastFixFreshAtom = atom(false);

/** The position that measuring may use: fresh, precise and inside Romania. */
export const devicePositionAtom = atom<DevicePosition | null>(get => {
  const fix = get(lastFixAtom);
  const isCurrent =
    get(locationPermissionAtom) === 'granted' &&
    !get(isLocationDisabledAtom) &&
    get(isLastFixFreshAtom);
  if (!fix || !isCurrent || !isLatLonInRomania(fix)) {
    return null;
  }
  const point = convertToStereo70(fix);
  return hasGridCoverage(point) ? {...fix, ...point} : null;
});

export const locationStatusAtom = atom<LocationStatus>(get => {
  const permission = get(locationPermissionAtom);
  if (permission !== 'granted') {
    return permission ?? 'checking';
  }
  if (get(isLocationDisabledAtom)) {
    return 'disabled';
  }
  if (!get(isLastFixFreshAtom)) {
    return 'waiting';
  }
  return get(devicePositionAtom) ? 'ready' : 'outside';
});
