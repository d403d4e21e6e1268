import {useSyncExternalStore} from 'react';

import type {ReasonCode} from '@/api/reasonCode';

import {useAccount} from './useAccount';
import {useObservable} from './useObservable';

export interface SyncStatus {
  isSyncing: boolean;
  /** The number of items that the server does not have yet. */
  pendingCount: number;
  /** Why sync has failed repeatedly. */
  errorCode: ReasonCode | null;
}

export function useSyncStatus(): SyncStatus {
  const {items, sync} = useAccount();
  return {
    isSyncing: useObservable(sync.isSyncing),
    pendingCount: useSyncExternalStore(items.subscribe, () =>
      items.countPending(),
    ),
    errorCode: useObservable(sync.errorCode),
  };
}
