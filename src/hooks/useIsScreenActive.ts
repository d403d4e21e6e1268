import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';

import {useServices} from '@/services';

/** True while the screen is on top of the stack and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const {appState} = useServices();
  const isForeground = useSyncExternalStore(
    appState.subscribe,
    appState.isForeground,
  );
  return useIsFocused() && isForeground;
}
