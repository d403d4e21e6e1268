import {QueryClientProvider} from '@tanstack/react-query';
import {Provider as AtomStoreProvider} from 'jotai';
import {useEffect, useState, type ReactNode} from 'react';

import {connectQueryManagers, createQueryClient} from '@/api/queryClient';
import {createAtomStore} from '@/atoms/runtime';
import {settingsAtom} from '@/atoms/settings';
import {useServices} from '@/services';
import {createRuntime} from '@/sync/runtime';

/** Provides the session, the open account, the atom store and the query cache. */
export function RuntimeProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const [runtime] = useState(() => createRuntime(services));
  const [atomStore] = useState(() => createAtomStore(runtime));
  const [queryClient] = useState(() => createQueryClient(services));

  useEffect(() => {
    runtime.start();
    return () => runtime.stop();
  }, [runtime]);

  useEffect(() => connectQueryManagers(services), [services]);

  useEffect(() => {
    const unsubscribe = runtime.account.subscribe(() => {
      queryClient.getMutationCache().clear();
      void queryClient.resetQueries();
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [queryClient, runtime]);

  useEffect(() => {
    const applyCrashConsent = () =>
      services.crashReporter.setEnabled(
        atomStore.get(settingsAtom).isCrashReportingEnabled,
      );
    applyCrashConsent();
    return atomStore.sub(settingsAtom, applyCrashConsent);
  }, [atomStore, services]);

  return (
    <AtomStoreProvider store={atomStore}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AtomStoreProvider>
  );
}
