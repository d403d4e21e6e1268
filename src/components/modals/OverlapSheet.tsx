import {formatArea} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import type {Overlap} from '@/generated';
import {useOpenReport} from '@/hooks/useOpenReport';
import {useLanguage} from '@/i18n/useLanguage';
import type {Item} from '@/sync/item';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {OverlapMap} from '../community/OverlapMap';
import {ListRow} from '../ListRow';
import {BottomSheet} from './BottomSheet';

interface OverlapSheetProps {
  item: Item;
  overlaps: Overlap[];
  isOpen: boolean;
  onClose: () => void;
}

export function OverlapSheet({
  item,
  overlaps,
  isOpen,
  onClose,
}: OverlapSheetProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const openReport = useOpenReport();

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('community.overlap.title', {count: overlaps.length})}>
      <OverlapMap vertices={item.vertices} overlaps={overlaps} />
      <AppText variant="secondary">{t('community.overlap.advice')}</AppText>
      {overlaps.map(({parcel, areaM2}) => (
        <ListRow
          key={parcel.id}
          title={parcel.name}
          subtitle={t('community.overlap.sharedArea', {
            area: formatArea(areaM2, language),
          })}
          className="border-t border-gray-20 pb-0 pt-3"
          trailing={
            <Button
              isCompact
              variant="secondary"
              label={t('community.parcel.report')}
              accessibilityLabel={t('community.overlap.reportParcel', {
                name: parcel.name,
              })}
              onPress={() => {
                onClose();
                openReport(parcel, 'overlaps_my_land');
              }}
            />
          }
        />
      ))}
    </BottomSheet>
  );
}
