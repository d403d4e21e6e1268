import './global.css';
import '@/i18n/i18n';

import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from '@/components/ErrorBoundary';
import {InitialLanguage} from '@/components/InitialLanguage';
import {LanguageProvider} from '@/components/LanguageProvider';
import {RuntimeProvider} from '@/components/RuntimeProvider';
import {ToastHost} from '@/components/ToastHost';
import {Navigation} from '@/navigation/Navigation';
import {ServicesProvider, type Services} from '@/services';

export function App({services}: {services: Services}) {
  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <InitialLanguage />
          <ErrorBoundary onError={services.crashReporter.recordError}>
            <RuntimeProvider>
              <LanguageProvider>
                <Navigation />
                <ToastHost />
              </LanguageProvider>
            </RuntimeProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
