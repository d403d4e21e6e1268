import {isFixPlausible} from '@hotar/core';
import {Platform} from 'react-native';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';

import type {LocationErrorCode, LocationFix, LocationService} from '@/services';
import {createEmitter} from '@/services/emitter';

import {createFixClock} from './fixClock';

const RESTART_DELAY_MS = 3000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // Google's accuracy dialog pauses the activity. That restarts the watch,
  // which would show the dialog again each time the user declined it.
  showLocationDialog: false,
  forceRequestLocation: true,
};

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const SETTINGS_NOT_SATISFIED = 5;

function convertError({code, message}: GeoError): LocationErrorCode {
  if (code === PERMISSION_DENIED) {
    return 'permission_denied';
  }
  // iOS also uses POSITION_UNAVAILABLE for transient failures.
  const isDisabled =
    Platform.OS === 'android'
      ? code === POSITION_UNAVAILABLE || code === SETTINGS_NOT_SATISFIED
      : message.includes('turned off');
  return isDisabled ? 'location_disabled' : 'position_unavailable';
}

function convertPosition({coords, timestamp}: GeoPosition): LocationFix {
  // iOS reports an unknown speed or course as -1, and Android as 0.
  const {speed, heading} = coords;
  const isMoving = speed !== null && speed > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    courseDeg: isMoving && heading !== null && heading >= 0 ? heading : null,
  };
}

/** All watches share one native watch, the only one that the library has. */
export function createLocation(): LocationService {
  const events = createEmitter<LocationFix | LocationErrorCode>({
    start: startWatch,
    stop: stopWatch,
  });
  const convertToDeviceTime = createFixClock();
  let watchId = 0;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function handlePosition(position: GeoPosition) {
    clearTimeout(restartTimer);
    const fix = convertPosition(position);
    const timestampMs = convertToDeviceTime(fix.timestampMs);
    if (timestampMs !== null && isFixPlausible(fix)) {
      events.emit({...fix, timestampMs});
    }
  }

  // The library retries a failed start only after its last watch is cleared.
  function handleError(error: GeoError) {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopWatch();
      startWatch();
    }, RESTART_DELAY_MS);
    events.emit(convertError(error));
  }

  function startWatch() {
    watchId = Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );
  }

  function stopWatch() {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  }

  return {
    watch: ({onFix, onError}) =>
      events.subscribe(event =>
        typeof event === 'string' ? onError(event) : onFix(event),
      ),
  };
}
