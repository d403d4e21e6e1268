import {memo} from 'react';

import type {PublicParcel} from '@/hooks/publicParcel';
import {useIsOnline} from '@/hooks/useIsOnline';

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
  const isOnline = useIsOnline();

  return parcels.map(parcel => (
    <PublicParcelShape
      key={parcel.id}
      parcel={parcel}
      isSelected={parcel.id === selectedId}
      isOnline={isOnline}
      onPress={onPress}
    />
  ));
});
