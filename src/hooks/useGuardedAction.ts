import {useTranslation} from 'react-i18next';

import {getReasonCode} from '@/api/reasonCode';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import {useToast} from './useToast';

/** Returns a function that runs a synchronous write and shows its failure as a toast. */
export function useGuardedAction(): (action: () => void) => void {
  const {t} = useTranslation();
  const {showErrorToast} = useToast();
  return action => {
    try {
      action();
    } catch (error) {
      showErrorToast(translateReasonCode(t, getReasonCode(error)));
    }
  };
}
