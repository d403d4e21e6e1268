import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useItemActions} from '@/hooks/useItemActions';
import {useSession} from '@/hooks/useSession';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useSyncStatus} from '@/hooks/useSyncStatus';
import {translateReasonCode} from '@/i18n/translateReasonCode';

export function SyncStatusNotice() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {status} = useSession();
  const isOnline = useIsOnline();
  const {errorCode, isSyncing, pendingCount} = useSyncStatus();
  const {retrySync} = useItemActions();
  const runGuardedAction = useGuardedAction();
  const retry = () => runGuardedAction(retrySync);
  const pendingText =
    pendingCount > 0
      ? t('account.sync.pending', {count: pendingCount})
      : undefined;

  if (status === 'expired') {
    return (
      <Notice
        tone="warning"
        title={pendingText}
        message={t('account.signIn.expired')}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        tone={pendingText ? 'warning' : 'neutral'}
        icon={CloudOff}
        title={pendingText}
        message={t('account.sync.offline')}
      />
    );
  }
  if (isSyncing && (pendingText || errorCode)) {
    return <Notice icon={RefreshCw} message={t('account.sync.syncing')} />;
  }
  if (errorCode) {
    return (
      <Notice
        tone="error"
        title={pendingText}
        message={translateReasonCode(t, errorCode)}
        action={{label: t('common.retry'), onPress: retry}}
      />
    );
  }
  return pendingText ? (
    <Notice
      tone="warning"
      icon={RefreshCw}
      message={pendingText}
      action={{label: t('account.sync.syncNow'), onPress: retry}}
    />
  ) : (
    <Notice
      tone="success"
      icon={CloudCheck}
      message={t('account.sync.upToDate')}
    />
  );
}
