import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type {AppStateService, NetworkService} from '@/services';
import {createEmitter} from '@/services/emitter';

export function createNetwork(
  apiUrl: string,
  appState: AppStateService,
): NetworkService {
  let isOnline = true;
  const changes = createEmitter<boolean>();

  // iOS probes this URL, by default one of Google's. Android uses the system's result.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    // Both are null while unknown, and a request is then worth attempting.
    const isReachable = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== isReachable) {
      isOnline = isReachable;
      changes.emit(isOnline);
    }
  });
  // iOS reports no change that happened in the background.
  appState.subscribe(isForeground => {
    if (isForeground) {
      NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    httpAdapter: config => axios.getAdapter('xhr')(config),
  };
}
