import {Linking} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';

import type {
  KeyValueStorage,
  LocationPermissionService,
  LocationPermissionStatus,
} from '@/services';

const FINE = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
const COARSE = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
const WAS_REQUESTED_KEY = 'wasLocationRequested';

type Statuses = Record<typeof FINE | typeof COARSE, PermissionStatus>;

/**
 * Android's check reports `denied` for an unasked and for a blocked permission
 * alike, so the adapter remembers what its requests revealed.
 */
export function createAndroidLocationPermission(
  deviceStorage: KeyValueStorage,
): LocationPermissionService {
  // Not stored: a dismissed dialog also looks blocked, and settings can unblock.
  let isBlocked = false;

  function convertStatuses(statuses: Statuses): LocationPermissionStatus {
    if (statuses[FINE] === 'granted') {
      return 'granted';
    }
    if (statuses[COARSE] === 'granted') {
      return 'approximate';
    }
    if (isBlocked) {
      return 'blocked';
    }
    return deviceStorage.getString(WAS_REQUESTED_KEY)
      ? 'denied'
      : 'undetermined';
  }

  return {
    getStatus: async () => convertStatuses(await checkMultiple([FINE, COARSE])),
    async request() {
      const statuses = await requestMultiple([FINE, COARSE]);
      isBlocked = statuses[COARSE] === 'blocked';
      deviceStorage.set(WAS_REQUESTED_KEY, 'true');
      return convertStatuses(statuses);
    },
    async openSettings() {
      isBlocked = false;
      await openSettings('application');
    },
    openLocationSettings: () =>
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
