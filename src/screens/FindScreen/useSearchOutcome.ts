import {locatePair, matchesParcelId, type GeoPoint} from '@hotar/core';
import {useMemo} from 'react';

import {getReasonCode} from '@/api/reasonCode';
import type {FindQuery} from '@/atoms/find';
import {useItems} from '@/hooks/useItems';
import {usePublicParcelLookup} from '@/hooks/usePublicParcelLookup';
import type {DirectionsTarget} from '@/navigation/routeParams';

interface SwappedReading {
  query: FindQuery;
  point: GeoPoint;
}

export type SearchOutcome =
  | {status: 'idle' | 'loading' | 'not_found'}
  | {status: 'failed'; reasonCode: string; retry: () => void}
  | {status: 'outside'; swapped: SwappedReading | null}
  /** Parcels can share a short ID, so there can be several targets. */
  | {
      status: 'found';
      query: FindQuery;
      targets: [DirectionsTarget, ...DirectionsTarget[]];
      swapped: SwappedReading | null;
    };

function findCoordinate(
  query: FindQuery & {type: 'coordinate'},
): SearchOutcome {
  const {north, east} = query;
  const {point, swappedPoint} = locatePair([north, east]);
  const swapped = swappedPoint && {
    query: {...query, north: east, east: north},
    point: swappedPoint,
  };
  return point
    ? {
        status: 'found',
        query,
        targets: [{type: 'coordinate', lat: point.lat, lon: point.lon}],
        swapped,
      }
    : {status: 'outside', swapped};
}

/** Coordinates and the user's own IDs resolve on the phone; other IDs ask the server. */
export function useSearchOutcome(query: FindQuery | null): SearchOutcome {
  const digits = query?.type === 'parcelId' ? query.digits : null;
  const items = useItems();
  const ownItems = useMemo(
    () =>
      digits ? items.filter(item => matchesParcelId(item.id, digits)) : [],
    [items, digits],
  );
  const {
    data: parcels,
    error,
    isFetching,
    refetch,
  } = usePublicParcelLookup(ownItems.length > 0 ? null : digits);

  return useMemo(() => {
    if (!query) {
      return {status: 'idle'};
    }
    if (query.type === 'coordinate') {
      return findCoordinate(query);
    }
    const [target, ...otherTargets]: DirectionsTarget[] =
      ownItems.length > 0
        ? ownItems.map(item => ({type: 'item', itemId: item.id}))
        : (parcels ?? []).map(({id, name, vertices}) => ({
            type: 'publicParcel',
            parcelId: id,
            name,
            vertices,
          }));
    if (target) {
      return {
        status: 'found',
        query,
        targets: [target, ...otherTargets],
        swapped: null,
      };
    }
    if (isFetching) {
      return {status: 'loading'};
    }
    return error
      ? {
          status: 'failed',
          reasonCode: getReasonCode(error),
          retry: () => refetch(),
        }
      : {status: 'not_found'};
  }, [query, ownItems, parcels, error, isFetching, refetch]);
}
