import {calculateDistance, type GeoPoint} from '@hotar/core';
import {useEffect, useState} from 'react';

import {useFittedPoints} from '@/hooks/useFittedPoints';
import {useMapCamera} from '@/hooks/useMapCamera';
import type {NavigationTarget} from '@/hooks/useNavigationTarget';

import type {RoadGuidance} from './useRoadRoute';
import type {StakeOut} from './useStakeOut';

const DRIVING_ZOOM = 16;
const WALKING_ZOOM = 18;
/** The whole route is shown until the user has driven this far. */
const OVERVIEW_DISTANCE_M = 100;
/** Vertices farther than this from the target vertex are left out of the view. */
const CONTEXT_RADIUS_M = 120;
/** Closer than this, the view no longer changes with the distance. */
const MIN_FIT_DISTANCE_M = 24;

/** Shows the route, then follows the drive, then keeps the user and the target in view. */
export function useDirectionsCamera(
  target: NavigationTarget,
  {isNear, mode, targetIndex, targetPoint}: StakeOut,
  road: RoadGuidance,
  position: GeoPoint | null,
) {
  const isDriving = !isNear && road.status === 'driving';
  const camera = useMapCamera({
    initialPoints: target.points,
    followZoom: isDriving ? DRIVING_ZOOM : WALKING_ZOOM,
  });

  const [startPosition, setStartPosition] = useState(position);
  if (position && !startPosition) {
    setStartPosition(position);
  }
  const shouldFollow =
    isDriving &&
    position &&
    startPosition &&
    calculateDistance(position, startPosition) > OVERVIEW_DISTANCE_M;
  const {recenter} = camera;
  useEffect(() => {
    if (shouldFollow) {
      recenter();
    }
  }, [shouldFollow, recenter]);

  const distanceM =
    position && targetPoint ? calculateDistance(position, targetPoint) : 0;
  const points =
    position && targetPoint && !shouldFollow
      ? [
          position,
          ...target.points.filter(
            point => calculateDistance(point, targetPoint) <= CONTEXT_RADIUS_M,
          ),
          ...(isDriving ? road.route.shape : []),
        ]
      : null;
  // The view is fitted again whenever the distance halves or doubles, unless the user has panned.
  const distanceStep = camera.viewport?.isGesture
    ? null
    : Math.floor(Math.log2(Math.max(MIN_FIT_DISTANCE_M, distanceM)));
  const [fittedStep, setFittedStep] = useState(distanceStep);
  if (distanceStep !== null && distanceStep !== fittedStep) {
    setFittedStep(distanceStep);
  }
  useFittedPoints(
    camera,
    points,
    [
      isNear ? mode : road.status,
      targetIndex,
      position !== null,
      fittedStep,
    ].join(),
  );

  return camera;
}
