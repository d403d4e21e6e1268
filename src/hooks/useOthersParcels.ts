import {useMemo, useRef, useSyncExternalStore} from 'react';

import type {PublicParcel} from './publicParcel';
import {useAccount} from './useAccount';

/** Leaves out the user's own parcels, which a public response does not mark. */
export function useOthersParcels(parcels: PublicParcel[]): PublicParcel[] {
  const {id: accountId, items} = useAccount();
  // A deleted parcel stays in the response until the next request, so ownership is remembered.
  const ownerIdsByParcelId = useRef(new Map<string, string>()).current;

  const ownParcelIds = useSyncExternalStore(items.subscribe, () => {
    const parcelIds = parcels.map(parcel => parcel.id);
    for (const parcelId of parcelIds.filter(id => items.get(id))) {
      ownerIdsByParcelId.set(parcelId, accountId);
    }
    return parcelIds
      .filter(id => ownerIdsByParcelId.get(id) === accountId)
      .join();
  });

  return useMemo(
    () => parcels.filter(parcel => !ownParcelIds.includes(parcel.id)),
    [parcels, ownParcelIds],
  );
}
