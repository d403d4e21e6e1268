import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useTranslation} from 'react-i18next';

import {useLocationStatus} from '@/hooks/useLocation';

import {IconButton} from '../IconButton';

export function RecenterButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();

  if (useLocationStatus() !== 'ready') {
    return null;
  }
  return (
    <IconButton
      variant="floating"
      icon={LocateFixed}
      accessibilityLabel={t('map.recenter')}
      onPress={onPress}
    />
  );
}
