import {memo} from 'react';

import {colors} from '@/constants/theme';
import type {PublicParcel} from '@/hooks/publicParcel';
import {useServices} from '@/services';

import {Z_INDEX} from './zIndex';

interface PublicParcelShapeProps {
  parcel: PublicParcel;
  isSelected: boolean;
  isOnline: boolean;
  onPress?: (parcel: PublicParcel) => void;
}

const SIZE_CLASS_COUNT = Z_INDEX.casing - Z_INDEX.publicParcel;

/** A smaller parcel is drawn above a larger one, so that it can be tapped where they overlap. */
function getZIndex({areaM2}: PublicParcel): number {
  const sizeClass = Math.floor(Math.log2(areaM2) / 2);
  return Z_INDEX.publicParcel + Math.max(0, SIZE_CLASS_COUNT - 1 - sizeClass);
}

/** One polygon without a casing, because the phone's map slows down beyond 300 shapes. */
export const PublicParcelShape = memo(function PublicParcelShape({
  parcel,
  isSelected,
  isOnline,
  onPress,
}: PublicParcelShapeProps) {
  const {Polygon} = useServices().map;
  const color = isOnline ? colors.map.public : colors.map.publicOffline;
  const selectedColor = isOnline ? colors.white : colors.gray[90];

  return (
    <Polygon
      points={parcel.vertices}
      strokeColor={isSelected ? selectedColor : color}
      strokeWidth={isSelected ? 3.5 : 1.5}
      fillColor={isSelected ? colors.map.selectedFill : colors.map.publicFill}
      zIndex={getZIndex(parcel)}
      onPress={onPress && (() => onPress(parcel))}
    />
  );
});
