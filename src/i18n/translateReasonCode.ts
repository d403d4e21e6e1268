import type {TFunction} from 'i18next';

import {en} from './locales/en';

function isTranslated(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

/** A newer server can send a code that this release lacks; it reads as `unknown`. */
export function translateReasonCode(t: TFunction, code: string): string {
  return t(`errors.${isTranslated(code) ? code : 'unknown'}`);
}
