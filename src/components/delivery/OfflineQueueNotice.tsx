import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@/hooks/useIsOnline';

import {Notice} from '../Notice';

export function OfflineQueueNotice() {
  const {t} = useTranslation();
  return useIsOnline() ? null : (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={t('delivery.offlineForm')}
    />
  );
}
