import {calculateDistance} from '../geometry';
import type {GeoPoint} from '../stereo70';
import {NEAR_DISTANCE_M} from './proximity';
import type {RouteProgress} from './routeProgress';

const OFF_ROUTE_DISTANCE_M = 50;
const ROAD_END_DISTANCE_M = 25;
/** A user in a field is off every route, so a new request also needs this much movement. */
const REROUTE_MOVEMENT_M = 100;
const RETRY_MOVEMENT_M = 1000;

export interface RouteEndpoints {
  origin: GeoPoint;
  destination: GeoPoint;
}

/** Another vertex of the same parcel is usually served by the same route. */
export function hasDestinationChanged(
  requested: RouteEndpoints,
  current: RouteEndpoints,
): boolean {
  return (
    calculateDistance(requested.destination, current.destination) >
    NEAR_DISTANCE_M
  );
}

function isOffRoute(progress: RouteProgress): boolean {
  return progress.distanceFromRouteM > OFF_ROUTE_DISTANCE_M;
}

/** Tests whether the user is between the road's end and the destination, where no route helps. */
export function isOnFinalLeg(
  {origin, destination}: RouteEndpoints,
  roadEnd: GeoPoint,
  progress: RouteProgress,
): boolean {
  const hasLeftRoad =
    progress.remainingDistanceM <= ROAD_END_DISTANCE_M || isOffRoute(progress);
  return (
    hasLeftRoad &&
    calculateDistance(origin, destination) <=
      calculateDistance(roadEnd, destination) + OFF_ROUTE_DISTANCE_M
  );
}

/**
 * `requested` is the last request, `current` the present position and target, and `progress` is
 * null when that request gave no route.
 */
export function shouldRequestRoute(
  requested: RouteEndpoints,
  current: RouteEndpoints,
  progress: RouteProgress | null,
): boolean {
  if (hasDestinationChanged(requested, current)) {
    return true;
  }
  const movementM = calculateDistance(requested.origin, current.origin);
  if (!progress) {
    return movementM > RETRY_MOVEMENT_M;
  }
  return isOffRoute(progress) && movementM > REROUTE_MOVEMENT_M;
}
