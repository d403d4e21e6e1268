import {useNavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useServices} from '@/services';

import {parseSignInLink} from './parseSignInLink';
import type {RouteParams} from './routeParams';

/** Opens a sign-in link on top of the current screen, so no work in progress is lost. */
export function useIncomingLinks() {
  const {links} = useServices();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    const openLink = (url: string | null) => {
      const token = url && parseSignInLink(url);
      if (token) {
        navigationRef.navigate('SignIn', {token});
      }
    };
    links.getInitialUrl().then(openLink);
    return links.subscribe(openLink);
  }, [isReady, links, navigationRef]);

  return {navigationRef, onReady: () => setIsReady(true)};
}
