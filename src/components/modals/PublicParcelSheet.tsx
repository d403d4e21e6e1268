import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PublicParcel} from '@/hooks/publicParcel';
import {useOpenReport} from '@/hooks/useOpenReport';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {ParcelSummary} from '../community/ParcelSummary';
import {BottomSheet} from './BottomSheet';

interface PublicParcelSheetProps {
  parcel: PublicParcel | null;
  onClose: () => void;
}

export function PublicParcelSheet({parcel, onClose}: PublicParcelSheetProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openReport = useOpenReport();

  if (!parcel) {
    return null;
  }
  const startReport = () => {
    onClose();
    openReport(parcel);
  };
  const openDirections = () => {
    const {id: parcelId, name, vertices} = parcel;
    onClose();
    navigation.navigate('Directions', {
      target: {type: 'publicParcel', parcelId, name, vertices},
    });
  };

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('community.parcel.public')}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            icon={Flag}
            label={t('community.parcel.report')}
            onPress={startReport}
            className="flex-auto"
          />
          <Button
            icon={Navigation}
            label={t('common.go')}
            onPress={openDirections}
            className="flex-auto"
          />
        </View>
      }>
      <ParcelSummary parcel={parcel} className="py-0" />
      <AppText variant="secondary">{t('community.parcel.disclaimer')}</AppText>
    </BottomSheet>
  );
}
