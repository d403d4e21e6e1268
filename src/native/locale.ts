import {getLocales} from 'react-native-localize';

import type {AppStateService, LocaleService} from '@/services';
import {createEmitter} from '@/services/emitter';

export const readLanguageCode = () => getLocales()[0]?.languageCode ?? 'ro';

/** The library has no change event, and the language changes only in the system settings. */
export function createLocale(appState: AppStateService): LocaleService {
  let languageCode = readLanguageCode();
  const changes = createEmitter<string>();

  appState.subscribe(() => {
    const currentCode = readLanguageCode();
    if (currentCode !== languageCode) {
      languageCode = currentCode;
      changes.emit(languageCode);
    }
  });
  return {getLanguageCode: () => languageCode, subscribe: changes.subscribe};
}
