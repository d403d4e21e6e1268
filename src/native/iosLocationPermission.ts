import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';

import type {
  LocationPermissionService,
  LocationPermissionStatus,
} from '@/services';

const WHEN_IN_USE = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PURPOSE_KEY = 'MeasureLand';

async function getStatus(): Promise<LocationPermissionStatus> {
  const status = await check(WHEN_IN_USE);
  if (status === 'granted') {
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }
  // iOS asks once, so the library's `denied` means that it has not asked yet.
  return status === 'denied' ? 'undetermined' : 'blocked';
}

const openAppSettings = () => openSettings('application');

export const iosLocationPermission: LocationPermissionService = {
  getStatus,
  async request() {
    if ((await getStatus()) === 'approximate') {
      // iOS rejects when it declines to show the dialog; the status then stays.
      await requestLocationAccuracy({purposeKey: PURPOSE_KEY}).catch(() => {});
    } else {
      await request(WHEN_IN_USE);
    }
    return getStatus();
  },
  openSettings: openAppSettings,
  // iOS has no public URL for the Location Services switch.
  openLocationSettings: openAppSettings,
};
