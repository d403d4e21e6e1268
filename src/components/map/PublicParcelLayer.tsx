import {memo} from 'react';

import type {PublicParcel} from '@/hooks/publicParcel';

import {PublicParcelShape} from './PublicParcelShape';

interface PublicParcelLayerProps {
  parcels: readonly PublicParcel[];
  selectedId?: string | null;
  /** Keep its identity between renders. Without it, taps reach the map. */
  onPress?: (parcel: PublicParcel) => void;
}

export const PublicParcelLayer = memo(function PublicParcelLayer({
  parcels,
  selectedId,
  onPress,
}: PublicParcelLayerProps) {
  return parcels.map(parcel => (
    <PublicParcelShape
      key={parcel.id}
      parcel={parcel}
      isSelected={parcel.id === selectedId}
      onPress={onPress}
    />
  ));
});
