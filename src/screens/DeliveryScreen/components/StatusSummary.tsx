import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Illustration} from '@/components/Illustration';
import {SyncErrorNotice} from '@/components/SyncErrorNotice';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useItem} from '@/hooks/useItem';
import {useSession} from '@/hooks/useSession';
import {useSyncStatus} from '@/hooks/useSyncStatus';
import {formatDateTime} from '@/i18n/formatDateTime';
import {formatDeliveryTitle} from '@/i18n/formatDeliveryTitle';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import {useLanguage} from '@/i18n/useLanguage';
import type {DeliveryRecord} from '@/sync/deliveryHistory';

const ILLUSTRATIONS = {
  queued: {icon: Clock, tone: 'info'},
  sent: {icon: Check, tone: 'success'},
  failed: {icon: MailWarning, tone: 'error'},
} as const;

export function StatusSummary({record}: {record: DeliveryRecord}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'signedIn';
  const item = useItem(record.itemId);
  const syncErrorCode = useSyncStatus().errorCode ?? item?.syncErrorCode;
  const {status, outboxEntry} = record;

  function getExplanation(): string {
    if (status === 'failed') {
      const reason = translateReasonCode(t, record.failureCode ?? 'unknown');
      const isPartlySent = record.recipients.some(
        recipient => recipient.status === 'sent',
      );
      return isPartlySent
        ? `${reason} ${t('delivery.explanation.partlySent')}`
        : reason;
    }
    if (status === 'sent') {
      return t('delivery.explanation.sent', {
        time: formatDateTime(record.sentAt ?? record.createdAt, language),
      });
    }
    if (!outboxEntry) {
      return t('delivery.explanation.sending');
    }
    if (!isSignedIn) {
      return t('delivery.explanation.signedOut');
    }
    return t(
      isOnline && !syncErrorCode
        ? 'delivery.explanation.uploading'
        : 'delivery.explanation.offline',
    );
  }

  const title = t(`delivery.status.${status}`);
  const explanation = getExplanation();
  useAnnouncement(`${title}. ${explanation}`);

  return (
    <>
      <View className="items-center gap-1">
        <Illustration {...ILLUSTRATIONS[status]} />
        <AppText variant="title" role="heading" className="mt-2 text-center">
          {title}
        </AppText>
        <AppText variant="strong" className="text-center text-gray-70">
          {formatDeliveryTitle(t, record)}
        </AppText>
        <AppText className="text-center text-gray-60">{explanation}</AppText>
      </View>
      {status === 'queued' && outboxEntry && syncErrorCode && (
        <SyncErrorNotice reasonCode={syncErrorCode} itemId={record.itemId} />
      )}
    </>
  );
}
