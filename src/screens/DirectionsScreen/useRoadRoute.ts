import {decode} from '@googlemaps/polyline-codec';
import {
  calculateRouteProgress,
  createGeoPoint,
  hasDestinationChanged,
  isOnFinalLeg,
  ROUTE_POLYLINE_PRECISION,
  shouldRequestRoute,
  type GeoPoint,
  type LatLon,
  type RoadRoute,
  type RouteEndpoints,
  type RouteProgress,
} from '@hotar/core';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useRef, useState} from 'react';

import {getReasonCode} from '@/api/reasonCode';
import {findRoute, type DrivingRoute} from '@/generated';
import {useApiClient} from '@/hooks/useApiClient';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useLanguage} from '@/i18n/useLanguage';

interface DecodedRoute extends RoadRoute {
  endpoints: RouteEndpoints;
  roadEnd: GeoPoint;
}

export type RoadGuidance = {route: DecodedRoute | null} & (
  | {status: 'loading' | 'final_leg' | 'offline'}
  | {status: 'failed'; reasonCode: string; retry: () => void}
  | {status: 'driving'; route: DecodedRoute; progress: RouteProgress}
);

const pickLatLon = ({lat, lon}: LatLon) => ({lat, lon});

function decodeRoute(
  {polyline, maneuvers}: DrivingRoute,
  endpoints: RouteEndpoints,
): DecodedRoute {
  const shape = decode(polyline, ROUTE_POLYLINE_PRECISION).map(
    ([lat, lon]) => ({lat, lon}),
  );
  const roadEnd = shape[shape.length - 1];
  if (!roadEnd || shape.length < 2) {
    throw new Error(
      `Route polyline has ${shape.length} points; expected at least 2.`,
    );
  }
  return {shape, maneuvers, endpoints, roadEnd: createGeoPoint(roadEnd)};
}

function useRouteQuery(endpoints: RouteEndpoints | null) {
  const client = useApiClient();
  const language = useLanguage();
  return useQuery({
    queryKey: ['route', endpoints, language],
    queryFn: endpoints
      ? async ({signal}) => {
          const body = {
            origin: pickLatLon(endpoints.origin),
            destination: pickLatLon(endpoints.destination),
            language,
          };
          return decodeRoute(
            (await findRoute({client, body, signal})).data,
            endpoints,
          );
        }
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

function useRouteProgress(
  route: DecodedRoute | null,
  position: GeoPoint | undefined,
) {
  const previous = useRef({route, segmentIndex: 0});
  const progress = useMemo(() => {
    const segmentIndex =
      previous.current.route === route ? previous.current.segmentIndex : 0;
    return route && position
      ? calculateRouteProgress(route, position, segmentIndex)
      : null;
  }, [route, position]);
  useEffect(() => {
    if (progress) {
      previous.current = {route, segmentIndex: progress.segmentIndex};
    }
  }, [route, progress]);
  return progress;
}

/**
 * Follows a driving route between `current`'s endpoints, and requests another when the user leaves
 * it. A loaded route stays in use without a connection. Null suspends it.
 */
export function useRoadRoute(current: RouteEndpoints | null): RoadGuidance {
  const isOnline = useIsOnline();
  const [requested, setRequested] = useState<RouteEndpoints | null>(null);
  const {data, error, isFetching, refetch} = useRouteQuery(requested);
  const route =
    data && current && !hasDestinationChanged(data.endpoints, current)
      ? data
      : null;
  const progress = useRouteProgress(route, current?.origin);

  const isFinalLeg =
    current &&
    route &&
    progress &&
    isOnFinalLeg(current, route.roadEnd, progress);
  const isOutdated =
    current &&
    (!requested ||
      (!isFinalLeg && shouldRequestRoute(requested, current, progress)));
  const shouldRequest = isOutdated && isOnline && !isFetching;
  useEffect(() => {
    if (shouldRequest) {
      setRequested(current);
    }
  }, [shouldRequest, current]);

  if (isFinalLeg) {
    return {status: 'final_leg', route};
  }
  if (route && progress && (isOnline || !isOutdated)) {
    return {status: 'driving', route, progress};
  }
  if (!isOnline) {
    return {status: 'offline', route};
  }
  return error && !isFetching
    ? {
        status: 'failed',
        route,
        reasonCode: getReasonCode(error),
        retry: () => refetch(),
      }
    : {status: 'loading', route};
}
