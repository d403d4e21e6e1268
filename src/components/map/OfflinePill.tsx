import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@/hooks/useIsOnline';

import {MapPill} from './MapPill';

export function OfflinePill() {
  const {t} = useTranslation();
  return useIsOnline() ? null : (
    <MapPill icon={CloudOff} label={t('map.offline')} />
  );
}
