import type {LatLon} from '@hotar/core';
import {useQuery} from '@tanstack/react-query';

import {lookUpCity} from '@/generated';

import {useApiClient} from './useApiClient';

/** `data` is null when no city contains the location. */
export function useCityAt({lat, lon}: LatLon) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['cityAt', lat, lon],
    queryFn: async ({signal}) =>
      (await lookUpCity({client, query: {lat, lon}, signal})).data.city,
  });
}
