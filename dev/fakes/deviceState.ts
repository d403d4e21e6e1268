import type {LatLon} from '@hotar/core';

import type {
  LocationPermissionStatus,
  Subscribe,
  Unsubscribe,
} from '@/services';
import {createEmitter} from '@/services/emitter';

export type GpsStatus = 'on' | 'no_fix' | 'off';

/** Everything about the simulated device that a test or the panel can set. */
export interface DeviceState {
  position: LatLon;
  accuracyM: number;
  /** Whether fixes scatter around `position` in proportion to `accuracyM`. */
  hasGpsNoise: boolean;
  gpsStatus: GpsStatus;
  /** Magnetic heading; `null` is a device without a compass. */
  headingDeg: number | null;
  permission: LocationPermissionStatus;
  /** The user's answer to the next permission dialog. */
  permissionAnswer: Exclude<LocationPermissionStatus, 'undetermined'>;
  languageCode: string;
  isAirplaneMode: boolean;
  isForeground: boolean;
  isStorageFull: boolean;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  // The fields of Sânpetru, Brașov.
  position: {lat: 45.7225, lon: 25.6405},
  accuracyM: 3,
  hasGpsNoise: false,
  gpsStatus: 'on',
  headingDeg: 0,
  permission: 'granted',
  permissionAnswer: 'granted',
  languageCode: 'en',
  isAirplaneMode: false,
  isForeground: true,
  isStorageFull: false,
};

export interface DeviceStore {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  subscribe: Subscribe<DeviceState>;
}

export function createDeviceStore(
  initialState: Partial<DeviceState> = {},
): DeviceStore {
  let state = {...DEFAULT_DEVICE_STATE, ...initialState};
  const changeEmitter = createEmitter<DeviceState>();

  return {
    getState: () => state,
    setState(changes) {
      state = {...state, ...changes};
      changeEmitter.emit(state);
    },
    subscribe: changeEmitter.subscribe,
  };
}

/** Calls `listener` whenever the value that `select` returns changes. */
export function subscribeToValue<Value>(
  store: DeviceStore,
  select: (state: DeviceState) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  let previousValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
}
