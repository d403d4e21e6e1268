import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import {useTranslation} from 'react-i18next';

import {MenuSheet} from '@/components/modals/MenuSheet';
import {useStackNavigation} from '@/hooks/useStackNavigation';

interface MeasureSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MeasureSheet(sheetProps: MeasureSheetProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  return (
    <MenuSheet
      {...sheetProps}
      title={t('items.list.measureTitle')}
      actions={[
        {
          icon: Pentagon,
          title: t('map.measureParcel'),
          subtitle: t('items.list.measureParcelHint'),
          onPress: () => navigation.navigate('MeasureParcel'),
        },
        {
          icon: MapPin,
          title: t('map.measurePoint'),
          subtitle: t('items.list.measurePointHint'),
          onPress: () => navigation.navigate('MeasurePoint'),
        },
      ]}
    />
  );
}
