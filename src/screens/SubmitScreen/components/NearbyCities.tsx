import {formatCounty} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useLanguage} from '@/i18n/useLanguage';
import type {Item} from '@/sync/item';

import type {TownHall} from '../useTownHall';

interface NearbyCitiesProps {
  item: Item;
  townHall: TownHall;
}

/** Near a city boundary, GPS error can put the parcel on the wrong side. */
export function NearbyCities({
  item,
  townHall: {nearbyCities, needsConfirmation, pickCity},
}: NearbyCitiesProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  if (!needsConfirmation) {
    return null;
  }
  return (
    <View className="gap-2">
      <Notice
        tone="warning"
        title={t('delivery.city.confirmTitle')}
        message={t('delivery.city.confirmMessage')}
      />
      {nearbyCities.map(city => (
        <Button
          key={city.siruta}
          isCompact
          variant="outline"
          label={
            city.countyCode === item.countyCode
              ? city.name
              : `${city.name}, ${formatCounty(city.countyCode, language)}`
          }
          onPress={() => pickCity(city)}
        />
      ))}
    </View>
  );
}
