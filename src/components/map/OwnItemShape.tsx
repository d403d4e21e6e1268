import {
  calculateCentroid,
  calculateStereo70Bounds,
  convertToLatLon,
} from '@hotar/core';
import {memo, useMemo} from 'react';

import type {Item} from '@/sync/item';

import {estimateLabelWidth, LabelMarker} from './LabelMarker';
import {ParcelShape} from './ParcelShape';
import {PinMarker} from './PinMarker';

/** A parcel smaller than this on screen is drawn as a pin. */
const MIN_PARCEL_SIZE_DP = 14;
/** A name may be this many times wider than its parcel. */
const MAX_LABEL_OVERHANG = 1.3;

interface OwnItemShapeProps {
  item: Item;
  metersPerDp: number;
  isMuted: boolean;
  onPress?: (itemId: string) => void;
}

export const OwnItemShape = memo(function OwnItemShape({
  item,
  metersPerDp,
  isMuted,
  onPress,
}: OwnItemShapeProps) {
  const {id, kind, name, vertices} = item;
  const handlePress = useMemo(
    () => onPress && (() => onPress(id)),
    [onPress, id],
  );
  const {center, widthM, heightM} = useMemo(() => {
    const bounds = calculateStereo70Bounds(vertices);
    return {
      center: convertToLatLon(calculateCentroid(vertices)),
      widthM: bounds.maxY70 - bounds.minY70,
      heightM: bounds.maxX70 - bounds.minX70,
    };
  }, [vertices]);

  const isPin =
    kind === 'point' ||
    Math.max(widthM, heightM) / metersPerDp < MIN_PARCEL_SIZE_DP;
  if (isPin) {
    return isMuted ? null : (
      <PinMarker
        position={center}
        accessibilityLabel={name}
        onPress={handlePress}
      />
    );
  }
  const hasLabel =
    !isMuted &&
    estimateLabelWidth(name) < (widthM / metersPerDp) * MAX_LABEL_OVERHANG;
  return (
    <>
      <ParcelShape points={vertices} isMuted={isMuted} onPress={handlePress} />
      {hasLabel && (
        <LabelMarker position={center} text={name} onPress={handlePress} />
      )}
    </>
  );
});
