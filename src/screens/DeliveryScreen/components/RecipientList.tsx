import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {DeliveryStatusBadge} from '@/components/delivery/DeliveryStatusBadge';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import type {DeliveryRecord} from '@/sync/deliveryHistory';

export function RecipientList({record}: {record: DeliveryRecord}) {
  const {t} = useTranslation();
  if (record.recipients.length === 0) {
    return null;
  }
  return (
    <Card role="list" className="gap-3">
      {record.recipients.map(({email, status, failureCode}) => (
        <View key={email} accessible role="listitem" className="gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <AppText
              variant="secondary"
              className="max-w-full font-medium text-gray-90">
              {email}
            </AppText>
            <DeliveryStatusBadge status={status} />
          </View>
          {failureCode && failureCode !== record.failureCode && (
            <AppText variant="secondary" className="text-error-60">
              {translateReasonCode(t, failureCode)}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
