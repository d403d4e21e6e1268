import {isFixFresh, isFixPlausible} from '@hotar/core';
import {useAtom, useStore} from 'jotai';
import {useEffect} from 'react';

import {
  isLastFixFreshAtom,
  isLocationDisabledAtom,
  lastFixAtom,
  locationPermissionAtom,
} from '@/atoms/location';
import {useServices} from '@/services';

import {useIsScreenActive} from './useIsScreenActive';

const FRESHNESS_CHECK_INTERVAL_MS = 1000;

/** Runs the GPS while the calling screen is active, and feeds the location atoms. */
export function useLocationWatch(): void {
  const {appState, location, locationPermission} = useServices();
  const store = useStore();
  const isActive = useIsScreenActive();
  const [permission, setPermission] = useAtom(locationPermissionAtom);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    const checkPermission = () =>
      locationPermission.getStatus().then(setPermission);
    checkPermission();
    return appState.subscribe(
      isForeground => isForeground && checkPermission(),
    );
  }, [appState, locationPermission, setPermission]);

  useEffect(() => {
    if (!isActive || permission !== 'granted') {
      return;
    }
    const updateFreshness = () => {
      const fix = store.get(lastFixAtom);
      store.set(
        isLastFixFreshAtom,
        fix !== null && isFixFresh(fix, Date.now()),
      );
    };
    updateFreshness();
    store.set(isLocationDisabledAtom, false);

    const timer = setInterval(updateFreshness, FRESHNESS_CHECK_INTERVAL_MS);
    const stopWatch = location.watch({
      onFix(fix) {
        store.set(isLocationDisabledAtom, false);
        if (isFixPlausible(fix)) {
          store.set(lastFixAtom, fix);
          updateFreshness();
        }
      },
      onError(code) {
        if (code === 'location_disabled') {
          store.set(isLocationDisabledAtom, true);
        } else if (code === 'permission_denied') {
          locationPermission.getStatus().then(setPermission);
        }
      },
    });
    return () => {
      clearInterval(timer);
      stopWatch();
    };
  }, [
    isActive,
    permission,
    location,
    locationPermission,
    setPermission,
    store,
  ]);
}
