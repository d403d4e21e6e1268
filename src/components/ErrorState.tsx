import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsOnline} from '@/hooks/useIsOnline';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  reasonCode: string;
  onRetry: () => void;
}

/** Stands in for content that could not be loaded. Offline, it says so instead. */
export function ErrorState({reasonCode, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const message = isOnline
    ? translateReasonCode(t, reasonCode)
    : t('common.offlineMessage');
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOnline ? CircleAlert : CloudOff}
      tone={isOnline ? 'error' : 'neutral'}
      title={t(isOnline ? 'common.loadFailed' : 'common.offlineTitle')}
      message={message}
      action={{label: t('common.retry'), icon: RotateCw, onPress: onRetry}}
    />
  );
}
