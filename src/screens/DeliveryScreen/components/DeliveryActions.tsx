import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import {useAccount} from '@/hooks/useAccount';
import {useDeliveryRecovery} from '@/hooks/useDeliveryRecovery';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useToast} from '@/hooks/useToast';
import type {DeliveryRecord} from '@/sync/deliveryHistory';

export function DeliveryActions({record}: {record: DeliveryRecord}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {outbox} = useAccount();
  const runGuarded = useGuardedAction();
  const {showToast} = useToast();
  const cancelSheet = useDisclosure();
  const recovery = useDeliveryRecovery(record, 'replace');
  const {outboxEntry, itemId} = record;
  const isRefusedByOffice =
    record.type === 'submission' && record.failureCode === 'recipient_refused';

  function cancelDelivery() {
    cancelSheet.close();
    runGuarded(() => {
      outbox.remove(record.id);
      navigation.goBack();
      showToast(t('delivery.cancel.done'));
    });
  }

  return (
    <>
      {outboxEntry && (
        <>
          <Button
            variant="dangerText"
            label={t('delivery.cancel.action')}
            className="-my-2"
            onPress={cancelSheet.open}
          />
          <ConfirmSheet
            isDestructive
            isOpen={cancelSheet.isOpen}
            onClose={cancelSheet.close}
            onConfirm={cancelDelivery}
            title={t('delivery.cancel.title')}
            message={t(
              outboxEntry.isOutcomeUnknown
                ? 'delivery.cancel.uncertainMessage'
                : 'delivery.cancel.message',
            )}
            confirmLabel={t('delivery.cancel.action')}
            cancelLabel={t('delivery.cancel.keep')}
          />
        </>
      )}
      {isRefusedByOffice && (
        <Button
          variant="text"
          label={t('delivery.recovery.pdf')}
          className="-my-2"
          onPress={() =>
            navigation.replace('Submit', {itemId, isForPrinting: true})
          }
        />
      )}
      {record.status === 'failed' ? (
        <Button {...recovery} />
      ) : (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
    </>
  );
}
