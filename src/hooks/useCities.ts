import {useQuery} from '@tanstack/react-query';
import {useStore} from 'jotai';

import {cachedCitiesAtom} from '@/atoms/cities';
import {listCities} from '@/generated';

import {useApiClient} from './useApiClient';
import {useSession} from './useSession';

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** Every city with its office address. A signed-in phone keeps the list for offline use. */
export function useCities() {
  const client = useApiClient();
  const store = useStore();
  const {status} = useSession();

  return useQuery({
    queryKey: ['cities'],
    enabled: status !== 'anonymous',
    staleTime: STALE_TIME_MS,
    initialData: () => store.get(cachedCitiesAtom)?.cities,
    initialDataUpdatedAt: () => store.get(cachedCitiesAtom)?.fetchedAtMs,
    async queryFn() {
      const {cities} = (await listCities({client})).data;
      try {
        store.set(cachedCitiesAtom, {cities, fetchedAtMs: Date.now()});
      } catch {
        // With the storage full, the list is still usable until the app closes.
      }
      return cities;
    },
  });
}
