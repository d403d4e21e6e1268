import {useAtomValue} from 'jotai';

import {
  devicePositionAtom,
  locationStatusAtom,
  type DevicePosition,
  type LocationStatus,
} from '@/atoms/location';

/** Changes only when the status does. Needs `useLocationWatch` on the screen. */
export function useLocationStatus(): LocationStatus {
  return useAtomValue(locationStatusAtom);
}

/** Changes with every fix; null unless the status is `ready`. */
export function useDevicePosition(): DevicePosition | null {
  return useAtomValue(devicePositionAtom);
}
