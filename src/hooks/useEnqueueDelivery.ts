import {useRef} from 'react';

import type {Item} from '@/sync/item';
import type {OutboxRequest} from '@/sync/outboxEntry';

import {useAccount} from './useAccount';
import {useGuardedAction} from './useGuardedAction';
import type {LeaveGuard} from './useLeaveGuard';
import {useStackNavigation} from './useStackNavigation';

/** Returns a function that queues a form's request and replaces the form with its status. */
export function useEnqueueDelivery(
  item: Item,
  leaveGuard: LeaveGuard,
  replacedEntryId: string | undefined,
) {
  const {outbox} = useAccount();
  const navigation = useStackNavigation();
  const runGuarded = useGuardedAction();
  // A double tap submits the form twice before the screen is replaced.
  const isEnqueued = useRef(false);

  return (request: OutboxRequest) =>
    runGuarded(() => {
      if (isEnqueued.current) {
        return;
      }
      const deliveryId = outbox.enqueue(item, request, replacedEntryId);
      isEnqueued.current = true;
      leaveGuard.allowLeave();
      navigation.replace('Delivery', {itemId: item.id, deliveryId});
    });
}
