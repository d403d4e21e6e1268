import {useCallback, useEffect, useState, type ComponentType} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {RecoveryScreen} from '@/components/RecoveryScreen';
import {i18n, toLanguage} from '@/i18n/i18n';
import type {Services} from '@/services';

import {createCrashReporter} from './crashReporter';
import {createNativeServices} from './createNativeServices';
import {readLanguageCode} from './locale';

/** The phone's root component: it opens the services, then renders `App` with them. */
export function createRootComponent(App: ComponentType<{services: Services}>) {
  const crashReporter = createCrashReporter(__DEV__);
  // The recovery screen can appear before the app has applied its language.
  i18n.changeLanguage(toLanguage(readLanguageCode()));
  // Android remounts the root when it recreates the activity; the services stay.
  let servicesPromise: Promise<Services> | undefined;

  return function Root() {
    const [services, setServices] = useState<Services>();
    const [hasFailed, setHasFailed] = useState(false);

    const openServices = useCallback(() => {
      servicesPromise ??= createNativeServices(crashReporter);
      servicesPromise.then(setServices, error => {
        servicesPromise = undefined;
        crashReporter.recordError(error);
        console.error('Cannot open the device services', error);
        setHasFailed(true);
      });
    }, []);
    useEffect(openServices, [openServices]);

    if (services) {
      return <App services={services} />;
    }
    return hasFailed ? (
      <SafeAreaProvider>
        <RecoveryScreen onRestart={openServices} />
      </SafeAreaProvider>
    ) : null;
  };
}
