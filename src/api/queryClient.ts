import {focusManager, onlineManager, QueryClient} from '@tanstack/react-query';

import type {Services, Unsubscribe} from '@/services';

import {isTransientError} from './reasonCode';

const MAX_RETRY_COUNT = 1;
const STALE_TIME_MS = 30_000;

/** Offline, a request fails at once instead of pausing, so screens can say why. */
export function createQueryClient({
  network,
}: Pick<Services, 'network'>): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT &&
          network.isOnline() &&
          isTransientError(error),
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** Makes React Query refetch on reconnect and on foreground. */
export function connectQueryManagers({
  appState,
  network,
}: Pick<Services, 'appState' | 'network'>): Unsubscribe {
  onlineManager.setOnline(network.isOnline());
  const unsubscribeNetwork = network.subscribe(isOnline =>
    onlineManager.setOnline(isOnline),
  );
  const unsubscribeAppState = appState.subscribe(isForeground =>
    focusManager.setFocused(isForeground),
  );
  return () => {
    unsubscribeNetwork();
    unsubscribeAppState();
  };
}
