import {useContext, useMemo} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Polyline} from 'react-native-maps';

import type {MapPolylineProps} from '@/services';

import {convertToLatLng} from './coordinates';
import {MetersPerDpContext} from './mapContexts';
import {estimateLength} from './sphere';

const DASH_LENGTH_DP = 6;
/** iOS builds one span per dash along the whole line, visible or not. */
const MAX_DASH_COUNT = 1000;

export function GooglePolyline({
  points,
  isDashed = false,
  ...strokeProps
}: MapPolylineProps) {
  const metersPerDp = useContext(MetersPerDpContext);
  const coordinates = useMemo(() => points.map(convertToLatLng), [points]);

  // The pattern's unit is the metre on iOS and the physical pixel on Android.
  function getDashPattern() {
    const length =
      Platform.OS === 'ios'
        ? Math.max(
            DASH_LENGTH_DP * metersPerDp,
            estimateLength(points) / MAX_DASH_COUNT,
          )
        : PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH_DP);
    return [length, length];
  }

  if (coordinates.length < 2) {
    return null;
  }
  return (
    <Polyline
      {...strokeProps}
      // Neither platform clears a pattern once it is set.
      key={String(isDashed)}
      coordinates={coordinates}
      lineDashPattern={isDashed ? getDashPattern() : undefined}
      // Android draws dots instead of dashes with a round cap.
      lineCap={isDashed ? 'butt' : 'round'}
      lineJoin="round"
      tappable={false}
    />
  );
}
