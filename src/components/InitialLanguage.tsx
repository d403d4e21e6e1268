import {useLayoutEffect} from 'react';

import {i18n, toLanguage} from '@/i18n/i18n';
import {useServices} from '@/services';

/**
 * Applies the phone's language, so that a crash at launch is explained in it.
 * Render it before `LanguageProvider`, whose effect then runs later and takes precedence.
 */
export function InitialLanguage() {
  const {locale} = useServices();

  useLayoutEffect(() => {
    i18n.changeLanguage(toLanguage(locale.getLanguageCode()));
  }, [locale]);

  return null;
}
