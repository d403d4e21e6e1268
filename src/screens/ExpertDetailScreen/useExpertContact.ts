import {useTranslation} from 'react-i18next';

import type {Expert} from '@/generated';
import {useToast} from '@/hooks/useToast';
import {useServices} from '@/services';

/** On a device without a dialer or mail app, it copies the number or address instead. */
export function useExpertContact({phone, email}: Expert) {
  const {t} = useTranslation();
  const {links, clipboard} = useServices();
  const {showErrorToast} = useToast();

  async function openOrCopy(url: string, value: string) {
    if (!(await links.openUrl(url))) {
      clipboard.setText(value);
      showErrorToast(t('community.experts.cannotOpen', {value}));
    }
  }

  return {
    startCall: () =>
      void openOrCopy(`tel:${phone.replace(/[^+\d]/g, '')}`, phone),
    composeEmail: () => void openOrCopy(`mailto:${email}`, email),
  };
}
