import {skipToken, useQuery} from '@tanstack/react-query';

import {lookUpPublicParcel} from '@/generated';

import {communityQueryKeys} from './communityQueryKeys';
import {useApiClient} from './useApiClient';

/** `parcelId` is a short ID or a UUID. The result is empty when no public parcel has it. */
export function usePublicParcelLookup(parcelId: string | null) {
  const client = useApiClient();

  return useQuery({
    queryKey: communityQueryKeys.parcelLookup(parcelId),
    queryFn: parcelId
      ? async ({signal}) =>
          (await lookUpPublicParcel({client, path: {id: parcelId}, signal}))
            .data.parcels
      : skipToken,
    gcTime: 0,
  });
}
