import type {CompassService, LocationPermissionService} from '@/services';

import {subscribeToValue, type DeviceStore} from './deviceState';

export function createFakeCompass(store: DeviceStore): CompassService {
  return {
    watchHeading(listener) {
      function reportHeading() {
        const {headingDeg} = store.getState();
        if (headingDeg !== null) {
          listener(headingDeg);
        }
      }
      const firstReadingTimer = setTimeout(reportHeading, 0);
      const unsubscribe = subscribeToValue(
        store,
        state => state.headingDeg,
        reportHeading,
      );
      return () => {
        clearTimeout(firstReadingTimer);
        unsubscribe();
      };
    },
  };
}

export function createFakeLocationPermission(
  store: DeviceStore,
  onOpenSettings: (page: 'app' | 'location') => void,
): LocationPermissionService {
  return {
    getStatus: async () => store.getState().permission,
    async request() {
      const {permission, permissionAnswer} = store.getState();
      if (permission !== 'granted' && permission !== 'blocked') {
        store.setState({permission: permissionAnswer});
      }
      return store.getState().permission;
    },
    openSettings: async () => onOpenSettings('app'),
    openLocationSettings: async () => onOpenSettings('location'),
  };
}
