// Hermes has no Intl.PluralRules, which Romanian's three plural forms need.
import 'intl-pluralrules';

import {formatNumber, LIMITS, type Language} from '@hotar/core';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {en} from './locales/en';
import {ro} from './locales/ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, ro: {translation: ro}},
  lng: 'en',
  initAsync: false,
  // React Native renders strings as text, so nothing needs HTML escaping.
  interpolation: {escapeValue: false, defaultVariables: {limits: LIMITS}},
});

export function toLanguage(languageTag: string | undefined): Language {
  return languageTag === 'ro' ? 'ro' : 'en';
}

i18n.services.formatter?.add('integer', (value: number, languageTag) =>
  formatNumber(value, toLanguage(languageTag)),
);
