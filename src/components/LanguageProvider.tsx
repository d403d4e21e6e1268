import {useAtomValue} from 'jotai';
import {useLayoutEffect, useSyncExternalStore, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';

import {settingsAtom} from '@/atoms/settings';
import {i18n, toLanguage} from '@/i18n/i18n';
import {useServices} from '@/services';

/** Applies the language chosen in Settings, or else the phone's. */
export function LanguageProvider({children}: {children: ReactNode}) {
  const {locale} = useServices();
  const deviceLanguageCode = useSyncExternalStore(
    locale.subscribe,
    locale.getLanguageCode,
  );
  const language =
    useAtomValue(settingsAtom).language ?? toLanguage(deviceLanguageCode);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
