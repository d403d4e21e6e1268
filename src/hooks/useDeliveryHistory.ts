import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {listDeliveries} from '@/generated';
import {
  buildDeliveryHistory,
  type DeliveryRecord,
} from '@/sync/deliveryHistory';

import {useAccount} from './useAccount';
import {useIsOnline} from './useIsOnline';
import {useIsScreenActive} from './useIsScreenActive';
import {useObservable} from './useObservable';
import {useSession} from './useSession';

export const DELIVERIES_QUERY_KEY = ['deliveries'] as const;

const POLL_INTERVAL_MS = 2000;

/**
 * The deliveries of one item, or of all, newest first. They are read from the
 * phone, and refreshed from the server for as long as it is sending any.
 */
export function useDeliveryHistory(itemId?: string): DeliveryRecord[] {
  const {api, deliveryLog, outbox} = useAccount();
  const entries = useObservable(outbox.entries);
  const deliveries = useObservable(deliveryLog.deliveries);
  const history = useMemo(
    () =>
      buildDeliveryHistory(entries, deliveries).filter(
        record => itemId === undefined || record.itemId === itemId,
      ),
    [entries, deliveries, itemId],
  );

  const isSignedIn = useSession().status === 'signedIn';
  const isOnline = useIsOnline();
  const isScreenActive = useIsScreenActive();
  const isServerSending = history.some(
    record => record.status === 'queued' && !record.outboxEntry,
  );
  useQuery({
    queryKey: [...DELIVERIES_QUERY_KEY, itemId ?? 'all'],
    enabled: isSignedIn && isOnline && isScreenActive,
    refetchInterval: isServerSending && POLL_INTERVAL_MS,
    async queryFn({signal}) {
      const completeRefresh = deliveryLog.startRefresh(itemId);
      const {data} = await listDeliveries({client: api, query: {itemId}});
      if (!signal.aborted) {
        completeRefresh(data.deliveries);
      }
      return data.deliveries;
    },
  });

  return history;
}
