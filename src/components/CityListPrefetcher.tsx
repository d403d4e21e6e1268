import {useCities} from '@/hooks/useCities';

/** Keeps the city list current, since the picker is first needed offline. */
export function CityListPrefetcher() {
  useCities();
  return null;
}
