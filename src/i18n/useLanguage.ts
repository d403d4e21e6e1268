import type {Language} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {toLanguage} from './i18n';

/** The language on screen, for the formatting functions of core. */
export function useLanguage(): Language {
  return toLanguage(useTranslation().i18n.language);
}
