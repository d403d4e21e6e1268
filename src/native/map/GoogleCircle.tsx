import {useMemo} from 'react';
import {Circle} from 'react-native-maps';

import type {MapCircleProps} from '@/services';

import {convertToLatLng} from './coordinates';
import {GooglePolyline} from './GooglePolyline';
import {createCircleOutline} from './sphere';

/** The library's circle has no dashes, so a polyline draws the outline. */
export function GoogleCircle({
  center: {lat, lon},
  radiusM,
  fillColor,
  ...strokeProps
}: MapCircleProps) {
  const outline = useMemo(
    () => createCircleOutline({lat, lon}, radiusM),
    [lat, lon, radiusM],
  );

  return (
    <>
      {fillColor && (
        <Circle
          center={convertToLatLng({lat, lon})}
          radius={radiusM}
          fillColor={fillColor}
          strokeColor="transparent"
          zIndex={strokeProps.zIndex}
        />
      )}
      <GooglePolyline {...strokeProps} points={outline} />
    </>
  );
}
