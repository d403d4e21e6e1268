import type {LatLon} from '@hotar/core';
import {memo} from 'react';

import {colors} from '@/constants/theme';
import {useServices} from '@/services';

import {Z_INDEX} from './zIndex';

interface ParcelShapeProps {
  points: readonly LatLon[];
  /** Thinner and unfilled, for a parcel that is not the screen's subject. */
  isMuted?: boolean;
  onPress?: () => void;
}

/** A yellow outline over a dark casing. Two points draw a line. */
export const ParcelShape = memo(function ParcelShape({
  points,
  isMuted = false,
  onPress,
}: ParcelShapeProps) {
  const {Polygon, Polyline} = useServices().map;
  const strokeWidth = isMuted ? 1.5 : 3;
  const casing = {
    points,
    strokeColor: colors.map.casing,
    strokeWidth: strokeWidth + 2.5,
    zIndex: Z_INDEX.casing,
  };
  const outline = {
    points,
    strokeColor: colors.map.own,
    strokeWidth,
    zIndex: Z_INDEX.outline,
  };

  if (points.length < 3) {
    return (
      <>
        <Polyline {...casing} />
        <Polyline {...outline} />
      </>
    );
  }
  return (
    <>
      <Polygon {...casing} />
      <Polygon
        {...outline}
        fillColor={isMuted ? undefined : colors.map.ownFill}
        onPress={onPress}
      />
    </>
  );
});
