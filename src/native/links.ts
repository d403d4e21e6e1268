import {Linking} from 'react-native';

import type {LinksService} from '@/services';

export const links: LinksService = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  // `canOpenURL` would need every scheme declared in both manifests.
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};
