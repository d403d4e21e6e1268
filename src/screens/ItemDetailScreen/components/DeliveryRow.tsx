import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {DeliveryStatusBadge} from '@/components/delivery/DeliveryStatusBadge';
import {ListRow} from '@/components/ListRow';
import {useDeliveryRecovery} from '@/hooks/useDeliveryRecovery';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {formatDateTime} from '@/i18n/formatDateTime';
import {formatDeliveryTitle} from '@/i18n/formatDeliveryTitle';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import {useLanguage} from '@/i18n/useLanguage';
import type {DeliveryRecord} from '@/sync/deliveryHistory';

const ICONS = {share: Mail, submission: Landmark, pdf: FileText};

export function DeliveryRow({record}: {record: DeliveryRecord}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const recovery = useDeliveryRecovery(record, 'push');

  return (
    <View className="border-b border-gray-20">
      <ListRow
        icon={ICONS[record.type]}
        title={formatDeliveryTitle(t, record)}
        onPress={() =>
          navigation.navigate('Delivery', {
            itemId: record.itemId,
            deliveryId: record.id,
          })
        }>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <DeliveryStatusBadge status={record.status} />
          <AppText variant="secondary">
            {formatDateTime(record.sentAt ?? record.createdAt, language)}
          </AppText>
        </View>
      </ListRow>
      {record.status === 'failed' && (
        <View className="gap-2 pb-3 pl-9">
          <AppText variant="secondary" className="text-error-60">
            {translateReasonCode(t, record.failureCode ?? 'unknown')}
          </AppText>
          <Button
            isCompact
            variant="secondary"
            className="self-start px-5"
            {...recovery}
          />
        </View>
      )}
    </View>
  );
}
