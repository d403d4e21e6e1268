import {zodResolver} from '@hookform/resolvers/zod';
import {LIMITS, shareMessageSchema} from '@hotar/core';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {useAccount} from '@/hooks/useAccount';
import {useDeliveryHistory} from '@/hooks/useDeliveryHistory';
import {useEnqueueDelivery} from '@/hooks/useEnqueueDelivery';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useLanguage} from '@/i18n/useLanguage';
import {countRecentDeliveries} from '@/sync/deliveryHistory';
import type {Item} from '@/sync/item';

import {useRecipients} from './useRecipients';

const messageSchema = z.object({message: shareMessageSchema});

export function useShareForm(item: Item, replacedEntryId: string | undefined) {
  const language = useLanguage();
  const history = useDeliveryHistory();
  const replacedRequest = useAccount().outbox.find(replacedEntryId)?.request;
  const initialFields =
    replacedRequest?.type === 'share' ? replacedRequest.fields : undefined;

  const recipientsField = useRecipients(initialFields?.recipients ?? []);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(messageSchema),
    defaultValues: {message: initialFields?.message ?? ''},
  });
  const leaveGuard = useLeaveGuard(
    formState.isDirty ||
      recipientsField.text !== '' ||
      recipientsField.recipients.join() !==
        (initialFields?.recipients.join() ?? ''),
  );
  const enqueue = useEnqueueDelivery(item, leaveGuard, replacedEntryId);

  async function sendShare() {
    const recipients = recipientsField.validate();
    await handleSubmit(({message}) => {
      if (recipients) {
        enqueue({type: 'share', fields: {recipients, message, language}});
      }
    })();
  }

  return {
    control,
    recipientsField,
    leaveGuard,
    isLimitReached:
      countRecentDeliveries(history, 'share', Date.now()) >=
      LIMITS.sharesPerDay,
    sendShare,
  };
}
