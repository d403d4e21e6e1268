import {useSyncExternalStore} from 'react';

import type {LocalItem} from '@/sync/item';

import {useAccount} from './useAccount';

export function useItem(id: string | undefined): LocalItem | undefined {
  const {items} = useAccount();
  return useSyncExternalStore(items.subscribe, () =>
    id === undefined ? undefined : items.get(id),
  );
}
