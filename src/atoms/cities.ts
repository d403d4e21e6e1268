import type {City} from '@/generated';

import {createDeviceAtom} from './persistedAtom';

interface CachedCities {
  cities: City[];
  fetchedAtMs: number;
}

export const cachedCitiesAtom = createDeviceAtom<CachedCities | null>(
  'cities',
  null,
);
