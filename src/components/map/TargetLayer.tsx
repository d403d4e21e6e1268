import {getPointLabel, type LabelledPoint} from '@hotar/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapViewport} from '@/services';

import {ParcelShape} from './ParcelShape';
import {PinMarker} from './PinMarker';
import {VertexLayer} from './VertexLayer';

interface TargetLayerProps {
  points: readonly LabelledPoint[];
  isParcel: boolean;
  viewport: MapViewport | null;
  activeIndex?: number;
  reachedIndexes?: readonly number[];
}

/** A navigation target: a pin, or points under their own labels, with a parcel's outline. */
export const TargetLayer = memo(function TargetLayer({
  points,
  isParcel,
  viewport,
  activeIndex,
  reachedIndexes,
}: TargetLayerProps) {
  const {t} = useTranslation();
  const [firstPoint] = points;

  if (firstPoint && points.length === 1) {
    return (
      <PinMarker
        position={firstPoint}
        accessibilityLabel={t('find.directions.destination')}
        testID="target-marker"
      />
    );
  }
  const getMarkerProps = (index: number) => {
    const label = getPointLabel(points, index);
    const accessibilityLabel = t(
      isParcel ? 'find.directions.corner' : 'find.directions.point',
      {label},
    );
    return reachedIndexes?.includes(index)
      ? {label, accessibilityLabel, state: 'reached' as const}
      : {label, accessibilityLabel};
  };
  return (
    <>
      {isParcel && <ParcelShape points={points} />}
      <VertexLayer
        vertices={points}
        viewport={viewport}
        activeIndex={activeIndex}
        getMarkerProps={getMarkerProps}
      />
    </>
  );
});
