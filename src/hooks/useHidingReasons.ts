import type {ReportReason} from '@hotar/core';
import {useQuery} from '@tanstack/react-query';

import {getItemHiddenStatus} from '@/generated';
import type {Item} from '@/sync/item';

import {communityQueryKeys} from './communityQueryKeys';
import {useApiClient} from './useApiClient';
import {useSession} from './useSession';

/** The reasons of the reports that hid an own parcel. Empty while offline. */
export function useHidingReasons(item: Item): ReportReason[] {
  const client = useApiClient();
  const {status} = useSession();

  const {data} = useQuery({
    queryKey: communityQueryKeys.hiddenStatus(item.id, item.hiddenReason),
    queryFn: async ({signal}) =>
      (await getItemHiddenStatus({client, path: {id: item.id}, signal})).data,
    enabled: status === 'signedIn' && item.hidden,
  });
  return data?.reportReasons ?? [];
}
