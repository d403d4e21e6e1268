import type {LatLonBounds} from '@hotar/core';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {listPublicParcels} from '@/generated';

import {communityQueryKeys} from './communityQueryKeys';
import {
  formatViewportBbox,
  reuseUnchangedParcels,
  type PublicParcel,
} from './publicParcel';
import {useApiClient} from './useApiClient';
import {useIsScreenActive} from './useIsScreenActive';
import {useOthersParcels} from './useOthersParcels';

const REFETCH_INTERVAL_MS = 60_000;
const NO_PARCELS: PublicParcel[] = [];

export type PublicParcelsStatus =
  'ready' | 'loading' | 'zoom_in' | 'truncated' | 'error';

/** Keeps the last result while `parcels` is undefined, as after a failed request. */
function useLastParcels(parcels: PublicParcel[] | undefined): PublicParcel[] {
  const [last, setLast] = useState({source: NO_PARCELS, parcels: NO_PARCELS});
  if (parcels && parcels !== last.source) {
    setLast({
      source: parcels,
      parcels: reuseUnchangedParcels(last.parcels, parcels),
    });
  }
  return last.parcels;
}

/** Other users' public parcels in `bounds`. */
export function usePublicParcels(bounds: LatLonBounds | null) {
  const client = useApiClient();
  const isScreenActive = useIsScreenActive();
  const bbox = bounds && formatViewportBbox(bounds);
  const isTooWide = bounds !== null && bbox === null;

  const {data, isError, isPlaceholderData, refetch} = useQuery({
    queryKey: communityQueryKeys.viewport(bbox),
    queryFn: bbox
      ? async ({signal}) =>
          (await listPublicParcels({client, query: {bbox}, signal})).data
      : skipToken,
    enabled: isScreenActive,
    placeholderData: keepPreviousData,
    // A viewport that the user has left is not kept, so a parcel that was hidden since cannot reappear.
    gcTime: 0,
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const parcels = useOthersParcels(useLastParcels(data?.parcels));

  function getStatus(): PublicParcelsStatus {
    if (isTooWide) {
      return 'zoom_in';
    }
    if (isError) {
      return 'error';
    }
    if (data?.isTruncated) {
      return 'truncated';
    }
    return data && !isPlaceholderData ? 'ready' : 'loading';
  }

  return {
    parcels: isTooWide ? NO_PARCELS : parcels,
    status: getStatus(),
    retry: () => void refetch(),
  };
}
