import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {useLocationStatus} from '@/hooks/useLocation';
import {useStackNavigation} from '@/hooks/useStackNavigation';

export function MeasureButtons() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const status = useLocationStatus();
  const isDisabled = status !== 'ready' && status !== 'waiting';

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon={MapPin}
        label={t('map.measurePoint')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('MeasurePoint')}
        className="flex-auto gap-1.5 px-2"
      />
      <Button
        icon={Pentagon}
        label={t('map.measureParcel')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('MeasureParcel')}
        className="flex-auto gap-1.5 px-2"
      />
    </View>
  );
}
