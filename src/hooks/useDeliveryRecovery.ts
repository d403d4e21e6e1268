import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {getReasonCode} from '@/api/reasonCode';
import {retryDelivery} from '@/generated';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import {getRecovery, type DeliveryRecord} from '@/sync/deliveryHistory';

import {useAccount} from './useAccount';
import {DELIVERIES_QUERY_KEY} from './useDeliveryHistory';
import {useRequireAccount} from './useRequireAccount';
import {useStackNavigation} from './useStackNavigation';
import {useToast} from './useToast';

/** The props of the button that resolves a failed delivery. `transition` opens its form. */
export function useDeliveryRecovery(
  record: DeliveryRecord,
  transition: 'push' | 'replace',
) {
  const {t} = useTranslation();
  const {api, deliveryLog, outbox} = useAccount();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const requireAccount = useRequireAccount();
  const {showErrorToast} = useToast();

  const retryMutation = useMutation({
    async mutationFn() {
      if (record.outboxEntry) {
        outbox.retry(record.id);
        return;
      }
      const {data} = await retryDelivery({client: api, path: {id: record.id}});
      // A response to an earlier poll would set the status back to `failed`.
      await queryClient.cancelQueries({queryKey: DELIVERIES_QUERY_KEY});
      deliveryLog.merge([data]);
    },
    onError: error =>
      showErrorToast(translateReasonCode(t, getReasonCode(error))),
  });

  const openForm = () =>
    navigation[transition](record.type === 'share' ? 'Share' : 'Submit', {
      itemId: record.itemId,
      replacedEntryId: record.outboxEntry?.id,
    });

  const recovery = getRecovery(record);
  return {
    label: t(`delivery.recovery.${recovery}`),
    isLoading: retryMutation.isPending,
    onPress: () =>
      requireAccount(
        recovery === 'retry' ? () => retryMutation.mutate() : openForm,
      ),
  };
}
