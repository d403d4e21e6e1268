import {useQuery} from '@tanstack/react-query';

import {listItemOverlaps, type Overlap} from '@/generated';
import type {LocalItem} from '@/sync/item';

import {communityQueryKeys} from './communityQueryKeys';
import {useApiClient} from './useApiClient';
import {useSession} from './useSession';

/** Empty until this version of the parcel is on the server and has been checked. */
export function useOverlaps(item: LocalItem): Overlap[] {
  const client = useApiClient();
  const {status} = useSession();

  const {data} = useQuery({
    queryKey: communityQueryKeys.overlaps(item.id, item.writeId),
    queryFn: async ({signal}) =>
      (await listItemOverlaps({client, path: {id: item.id}, signal})).data,
    enabled:
      status === 'signedIn' &&
      item.kind === 'parcel' &&
      item.syncState === 'synced',
  });
  return data?.overlaps ?? [];
}
