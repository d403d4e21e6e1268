import {formatCounty, formatTownHallName} from '@hotar/core';
import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {BottomSheet} from '@/components/modals/BottomSheet';
import {colors} from '@/constants/theme';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useLanguage} from '@/i18n/useLanguage';
import type {LocalItem} from '@/sync/item';

import type {TownHall} from '../useTownHall';
import {CityList} from './CityList';

interface TownHallCardProps {
  item: LocalItem;
  townHall: TownHall;
}

export function TownHallCard({
  item,
  townHall: {officeEmail, pickCity},
}: TownHallCardProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const picker = useDisclosure();
  const {cityName, countyCode} = item;

  return (
    <Card className="gap-3 bg-brand-10 p-3.5">
      {cityName && countyCode ? (
        <View className="flex-row items-center gap-3">
          <View className="h-12 w-12 items-center justify-center rounded-xl bg-white">
            <Landmark size={22} color={colors.brand[50]} />
          </View>
          <View className="flex-1">
            <View className="flex-row items-center">
              <View className="flex-1">
                <AppText variant="strong">
                  {formatTownHallName(cityName, countyCode)}
                </AppText>
                <AppText variant="secondary">
                  {formatCounty(countyCode, language)}
                </AppText>
              </View>
              <Button
                variant="text"
                label={t('common.change')}
                accessibilityLabel={t('delivery.city.change')}
                className="-my-1 -mr-2 px-2"
                onPress={picker.open}
              />
            </View>
            <AppText
              variant="secondary"
              className={
                officeEmail === null
                  ? 'font-semibold text-warning-60'
                  : undefined
              }>
              {officeEmail ??
                t(
                  officeEmail === null
                    ? 'errors.no_office_address'
                    : 'delivery.city.addressUnknown',
                )}
            </AppText>
          </View>
        </View>
      ) : (
        <>
          <View className="gap-0.5">
            <AppText variant="strong">
              {t('delivery.city.unknownTitle')}
            </AppText>
            <AppText variant="secondary">
              {t(
                item.syncState === 'synced'
                  ? 'delivery.city.notDetected'
                  : 'delivery.city.notDetectedYet',
              )}
            </AppText>
          </View>
          <Button
            isCompact
            variant="outline"
            icon={Landmark}
            label={t('delivery.city.choose')}
            onPress={picker.open}
          />
        </>
      )}
      <BottomSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        isScrollable={false}
        title={t('delivery.city.choose')}>
        <CityList
          item={item}
          onSelect={city => {
            picker.close();
            pickCity(city);
          }}
        />
      </BottomSheet>
    </Card>
  );
}
