import {formatParcelId, LAND_USE_LABELS} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {SyncBadge} from '@/components/SyncBadge';
import {formatCity} from '@/i18n/formatCity';
import {useLanguage} from '@/i18n/useLanguage';
import type {LocalItem} from '@/sync/item';

export function ItemHeading({item}: {item: LocalItem}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const category = item.landUse
    ? LAND_USE_LABELS[language][item.landUse]
    : t(`items.kind.${item.kind}`);
  const city =
    formatCity(item) ??
    t(
      item.syncState === 'synced'
        ? 'items.detail.cityNotFound'
        : 'items.detail.cityPending',
    );

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="title" role="heading" className="max-w-full">
          {item.name}
        </AppText>
        <View>
          <SyncBadge syncState={item.syncState} />
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText
          variant="secondary"
          className="max-w-full">{`${category} · ${city}`}</AppText>
        <AppText variant="secondary">{`ID ${formatParcelId(item.id)}`}</AppText>
      </View>
    </View>
  );
}
