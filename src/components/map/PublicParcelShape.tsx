import {memo} from 'react';

import {colors} from '@/constants/theme';
import type {PublicParcel} from '@/hooks/publicParcel';
import {useServices} from '@/services';

import {Z_INDEX} from './zIndex';

interface PublicParcelShapeProps {
  parcel: PublicParcel;
  isSelected: boolean;
  onPress?: (parcel: PublicParcel) => void;
}

/** One polygon without a casing, because the phone's map slows down beyond 300 shapes. */
export const PublicParcelShape = memo(function PublicParcelShape({
  parcel,
  isSelected,
  onPress,
}: PublicParcelShapeProps) {
  const {Polygon} = useServices().map;

  return (
    <Polygon
      points={parcel.vertices}
      strokeColor={isSelected ? colors.white : colors.map.public}
      strokeWidth={isSelected ? 3.5 : 1.5}
      fillColor={isSelected ? colors.map.selectedFill : colors.map.publicFill}
      zIndex={Z_INDEX.publicParcel}
      onPress={onPress && (() => onPress(parcel))}
    />
  );
});
