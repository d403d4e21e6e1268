import {useNavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useServices} from '@/services';

import {parseAppLink} from './parseAppLink';
import type {RouteParams} from './routeParams';

/** Opens a mailed link on top of the current screen, so no work in progress is lost. */
export function useIncomingLinks() {
  const {links} = useServices();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    const openLink = (url: string | null) => {
      const link = url && parseAppLink(url);
      if (link) {
        navigationRef.navigate(link.routeName, {token: link.token});
      }
    };
    links.getInitialUrl().then(openLink);
    return links.subscribe(openLink);
  }, [isReady, links, navigationRef]);

  return {navigationRef, onReady: () => setIsReady(true)};
}
