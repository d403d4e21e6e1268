import {useSyncExternalStore} from 'react';

import type {LocalItem} from '@/sync/item';

import {useAccount} from './useAccount';

export function useLatestParcel(): LocalItem | undefined {
  const {items} = useAccount();
  return useSyncExternalStore(items.subscribe, () => items.getLatestParcel());
}
