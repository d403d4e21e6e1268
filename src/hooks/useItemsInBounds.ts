import type {LatLonBounds} from '@hotar/core';
import {useRef, useSyncExternalStore} from 'react';

import type {LocalItem} from '@/sync/item';

import {useAccount} from './useAccount';

const DEFAULT_LIMIT = 300;

/** The array keeps its identity for as long as its items do. */
export function useItemsInBounds(
  bounds: LatLonBounds | null,
  limit = DEFAULT_LIMIT,
): LocalItem[] {
  const {items} = useAccount();
  const snapshot = useRef<LocalItem[]>([]);

  return useSyncExternalStore(items.subscribe, () => {
    const foundItems = bounds ? items.listInBounds(bounds, limit) : [];
    if (
      foundItems.length !== snapshot.current.length ||
      foundItems.some((item, index) => item !== snapshot.current[index])
    ) {
      snapshot.current = foundItems;
    }
    return snapshot.current;
  });
}
