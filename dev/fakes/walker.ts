import type {LatLon} from '@hotar/core';

import {applyOffset, calculateOffset} from './groundOffset';

export interface Walk {
  waypoints: readonly LatLon[];
  speedMps: number;
}

interface WalkStep {
  position: LatLon;
  courseDeg: number | null;
  remainingWaypoints: readonly LatLon[];
}

/** Advances `distanceM` from `position` along `waypoints`. */
export function advanceWalk(
  position: LatLon,
  waypoints: readonly LatLon[],
  distanceM: number,
): WalkStep {
  const [target, ...laterWaypoints] = waypoints;
  if (!target) {
    return {position, courseDeg: null, remainingWaypoints: []};
  }
  const {northM, eastM} = calculateOffset(position, target);
  const targetDistanceM = Math.hypot(northM, eastM);
  if (targetDistanceM <= distanceM) {
    return advanceWalk(target, laterWaypoints, distanceM - targetDistanceM);
  }
  const fraction = distanceM / targetDistanceM;
  return {
    position: applyOffset(position, {
      northM: northM * fraction,
      eastM: eastM * fraction,
    }),
    courseDeg: ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360,
    remainingWaypoints: waypoints,
  };
}
