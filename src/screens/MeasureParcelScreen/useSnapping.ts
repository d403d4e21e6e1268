import {findSnapTarget, type LatLon, type LatLonBounds} from '@hotar/core';
import {useAtomValue} from 'jotai';

import {isSnappingEnabledAtom} from '@/atoms/measure';
import {useItemsInBounds} from '@/hooks/useItemsInBounds';
import {usePublicParcels} from '@/hooks/usePublicParcels';

/** Snaps to the vertices of the user's other parcels and of the public parcels within `bounds`. */
export function useSnapping(bounds: LatLonBounds | null, editedItemId: string) {
  const isEnabled = useAtomValue(isSnappingEnabledAtom);
  const ownItems = useItemsInBounds(bounds);
  const {parcels: publicParcels} = usePublicParcels(bounds);

  return {
    publicParcels,
    findTarget(position: LatLon): LatLon | null {
      const ownParcels = ownItems.filter(
        item => item.kind === 'parcel' && item.id !== editedItemId,
      );
      const candidates = [...ownParcels, ...publicParcels].flatMap(
        (parcel): LatLon[] => parcel.vertices,
      );
      return isEnabled ? findSnapTarget(position, candidates) : null;
    },
  };
}
