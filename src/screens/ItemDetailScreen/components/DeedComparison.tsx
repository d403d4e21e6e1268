import {
  compareWithDeedArea,
  formatArea,
  formatAreaUncertainty,
} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {useLanguage} from '@/i18n/useLanguage';
import type {Item} from '@/sync/item';

function getDirection(differenceM2: number) {
  if (Math.abs(differenceM2) < 0.5) {
    return 'equal';
  }
  return differenceM2 > 0 ? 'larger' : 'smaller';
}

export function DeedComparison({item}: {item: Item}) {
  const {t} = useTranslation();
  const language = useLanguage();
  if (item.kind !== 'parcel' || item.deedAreaM2 === null) {
    return null;
  }

  const {differenceM2, toleranceM2, isWithinTolerance} = compareWithDeedArea(
    item.vertices,
    item.deedAreaM2,
  );
  const verdict = isWithinTolerance ? 'within' : 'beyond';
  const difference = t(`items.deed.${getDirection(differenceM2)}`, {
    difference: formatArea(Math.abs(differenceM2), language),
    deedArea: formatArea(item.deedAreaM2, language),
  });
  const explanation = t(`items.deed.${verdict}`, {
    tolerance: formatAreaUncertainty(toleranceM2, language),
  });
  return (
    <Notice
      tone={isWithinTolerance ? 'success' : 'warning'}
      title={t(`items.deed.${verdict}Title`)}
      message={`${difference} ${explanation}`}
    />
  );
}
