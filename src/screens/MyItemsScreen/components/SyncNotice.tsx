import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {SyncErrorNotice} from '@/components/SyncErrorNotice';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useSession} from '@/hooks/useSession';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useSyncStatus} from '@/hooks/useSyncStatus';

/** Says why items are not on the server, and what to do about it. */
export function SyncNotice() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const {status} = useSession();
  const {pendingCount, errorCode} = useSyncStatus();
  const signInAction = {
    label: t('common.signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };

  if (status === 'anonymous') {
    return pendingCount > 0 ? (
      <Notice
        icon={Smartphone}
        message={t('items.sync.signedOut')}
        action={signInAction}
      />
    ) : null;
  }
  if (!isOnline) {
    const message =
      pendingCount > 0
        ? t('items.sync.offlineWaiting', {count: pendingCount})
        : t('items.sync.offline');
    return <Notice tone="warning" icon={CloudOff} message={message} />;
  }
  if (status === 'expired') {
    return (
      <Notice
        tone="warning"
        message={t('items.sync.expired')}
        action={signInAction}
      />
    );
  }
  return errorCode ? <SyncErrorNotice reasonCode={errorCode} /> : null;
}
