import {useTranslation} from 'react-i18next';

import {MissingItem} from '@/components/MissingItem';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useDeliveryHistory} from '@/hooks/useDeliveryHistory';
import type {ScreenProps} from '@/navigation/routeParams';

import {DeliveryActions} from './components/DeliveryActions';
import {NextSteps} from './components/NextSteps';
import {RecipientList} from './components/RecipientList';
import {StatusSummary} from './components/StatusSummary';

/** The status of one share, submission or mailed PDF. */
export function DeliveryScreen({route: {params}}: ScreenProps<'Delivery'>) {
  const {t} = useTranslation();
  const record = useDeliveryHistory(params.itemId).find(
    ({id}) => id === params.deliveryId,
  );

  if (!record) {
    return <MissingItem title={t('delivery.screenTitle')} />;
  }
  return (
    <ScreenFrame
      title={t('delivery.screenTitle')}
      footer={<DeliveryActions record={record} />}>
      <StatusSummary record={record} />
      <RecipientList record={record} />
      {record.type !== 'share' && record.status !== 'failed' && (
        <NextSteps type={record.type} />
      )}
    </ScreenFrame>
  );
}
