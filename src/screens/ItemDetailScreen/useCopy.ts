import {createCoordinateText, formatParcelId} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/hooks/useToast';
import {useLanguage} from '@/i18n/useLanguage';
import {useServices} from '@/services';
import type {Item} from '@/sync/item';

export function useCopy(item: Item) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {clipboard} = useServices();
  const {showToast} = useToast();

  return {
    copyCoordinates() {
      clipboard.setText(createCoordinateText(item.vertices, language));
      showToast(t('items.detail.coordinatesCopied'));
    },
    copyId() {
      clipboard.setText(formatParcelId(item.id));
      showToast(t('items.detail.idCopied'));
    },
  };
}
