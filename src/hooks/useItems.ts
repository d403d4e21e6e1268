import {useSyncExternalStore} from 'react';

import type {LocalItem} from '@/sync/item';

import {useAccount} from './useAccount';

/** Every item, newest first. A map uses `useItemsInBounds` instead. */
export function useItems(): LocalItem[] {
  const {items} = useAccount();
  return useSyncExternalStore(items.subscribe, () => items.list());
}
