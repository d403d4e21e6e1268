import {NavigationContainerRefContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** For components beside the navigator, which have no route of their own. */
export function useCurrentRouteName(): string | undefined {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) =>
      container?.addListener('state', listener) ?? (() => {}),
    [container],
  );

  return useSyncExternalStore(subscribe, () =>
    container?.isReady() ? container.getCurrentRoute()?.name : undefined,
  );
}
