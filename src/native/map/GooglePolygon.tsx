import {useMemo} from 'react';
import {Polygon} from 'react-native-maps';

import type {MapPolygonProps} from '@/services';

import {convertToLatLng} from './coordinates';

export function GooglePolygon({
  points,
  fillColor = 'transparent',
  onPress,
  ...strokeProps
}: MapPolygonProps) {
  const coordinates = useMemo(() => points.map(convertToLatLng), [points]);

  // iOS crashes on a polygon with fewer than three vertices.
  if (coordinates.length < 3) {
    return null;
  }
  return (
    <Polygon
      {...strokeProps}
      coordinates={coordinates}
      fillColor={fillColor}
      tappable={onPress !== undefined}
      onPress={() => onPress?.()}
    />
  );
}
