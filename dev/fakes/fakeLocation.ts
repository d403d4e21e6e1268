import type {LatLon} from '@hotar/core';

import type {LocationErrorCode, LocationFix, LocationService} from '@/services';
import {createEmitter} from '@/services/emitter';

import type {DeviceState, DeviceStore} from './deviceState';
import {applyOffset} from './groundOffset';
import {hashToUnit} from './hashToUnit';
import {advanceWalk, type Walk} from './walker';

const FIX_INTERVAL_MS = 1000;
const WALKING_SPEED_MPS = 1.4;
const APPROXIMATE_ACCURACY_M = 2000;

/** Omitted fields come from the device state; `ageMs` backdates the fix. */
export type FixOverrides = Partial<LocationFix> & {ageMs?: number};

export interface LocationControls {
  /** Jumps to `position`, ends any walk and emits a fix at once. */
  setPosition(position: LatLon): void;
  /** Moves along `waypoints`, one step a second. An empty list stops. */
  walk(waypoints: readonly LatLon[], speedMps?: number): void;
  isWalking(): boolean;
  /** Emits one fix at once, whatever `gpsStatus` is. */
  emitFix(fix?: FixOverrides): void;
  /** Emits `fixes` instead of the next simulated fixes, one a second. */
  replayFixes(fixes: readonly FixOverrides[]): void;
  isWatchingLocation(): boolean;
}

function findLocationError(state: DeviceState): LocationErrorCode | null {
  if (state.permission !== 'granted' && state.permission !== 'approximate') {
    return 'permission_denied';
  }
  return state.gpsStatus === 'off' ? 'location_disabled' : null;
}

function addNoise(position: LatLon, accuracyM: number, seed: number): LatLon {
  return applyOffset(position, {
    northM: (hashToUnit(seed, 0) - 0.5) * accuracyM * 0.5,
    eastM: (hashToUnit(seed, 1) - 0.5) * accuracyM * 0.5,
  });
}

export function createFakeLocation(store: DeviceStore): {
  service: LocationService;
  controls: LocationControls;
} {
  let walk: Walk = {waypoints: [], speedMps: 0};
  let courseDeg: number | null = null;
  let replayQueue: FixOverrides[] = [];
  let fixCount = 0;
  let isWatching = false;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  const events = createEmitter<LocationFix | LocationErrorCode>({
    start() {
      isWatching = true;
      scheduleTick(0);
    },
    stop() {
      isWatching = false;
      scheduleTick(FIX_INTERVAL_MS);
    },
  });
  const isWalking = () => walk.waypoints.length > 0;

  function scheduleTick(delayMs: number) {
    clearTimeout(tickTimer);
    if (isWatching || isWalking()) {
      tickTimer = setTimeout(runTick, delayMs);
    }
  }

  function runTick() {
    if (isWalking()) {
      const {position} = store.getState();
      const step = advanceWalk(position, walk.waypoints, walk.speedMps);
      walk = {...walk, waypoints: step.remainingWaypoints};
      courseDeg = step.courseDeg;
      store.setState({position: step.position});
    }
    emitCurrentState();
  }

  function emitCurrentState() {
    scheduleTick(FIX_INTERVAL_MS);
    const state = store.getState();
    const errorCode = findLocationError(state);
    if (errorCode) {
      events.emit(errorCode);
    } else if (isWatching && state.isForeground) {
      const replayedFix = replayQueue.shift();
      if (replayedFix || state.gpsStatus === 'on') {
        emitFix(replayedFix);
      }
    }
  }

  function emitFix({ageMs = 0, ...overrides}: FixOverrides = {}) {
    const {position, accuracyM, hasGpsNoise, permission} = store.getState();
    fixCount += 1;
    events.emit({
      ...(hasGpsNoise ? addNoise(position, accuracyM, fixCount) : position),
      accuracyM:
        permission === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
      timestampMs: Date.now() - ageMs,
      speedMps: isWalking() ? walk.speedMps : 0,
      courseDeg: isWalking() ? courseDeg : null,
      ...overrides,
    });
  }

  return {
    service: {
      watch: ({onFix, onError}) =>
        events.subscribe(event =>
          typeof event === 'string' ? onError(event) : onFix(event),
        ),
    },
    controls: {
      setPosition({lat, lon}) {
        walk = {waypoints: [], speedMps: 0};
        store.setState({position: {lat, lon}});
        emitCurrentState();
      },
      walk(waypoints, speedMps = WALKING_SPEED_MPS) {
        walk = {
          waypoints: waypoints.map(({lat, lon}) => ({lat, lon})),
          speedMps,
        };
        scheduleTick(FIX_INTERVAL_MS);
      },
      isWalking,
      emitFix,
      replayFixes(fixes) {
        replayQueue = [...fixes];
      },
      isWatchingLocation: () => isWatching,
    },
  };
}
