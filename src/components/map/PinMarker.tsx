import type {LatLon} from '@hotar/core';
import Svg, {Circle, Path} from 'react-native-svg';

import {colors} from '@/constants/theme';
import {useServices} from '@/services';

import {Z_INDEX} from './zIndex';

const SIZE = 48;
const TIP_ANCHOR = {x: 0.5, y: 1};

interface PinMarkerProps {
  position: LatLon;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

/** A single point. The pin's tip is the position. */
export function PinMarker(markerProps: PinMarkerProps) {
  const {Marker} = useServices().map;

  return (
    <Marker
      {...markerProps}
      width={SIZE}
      height={SIZE}
      anchor={TIP_ANCHOR}
      zIndex={Z_INDEX.vertex}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 48 48">
        <Path
          d="M24 46.5C16 37.5 11 31.5 11 25a13 13 0 0 1 26 0c0 6.5-5 12.5-13 21.5Z"
          fill={colors.map.own}
          stroke={colors.gray[90]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={24} cy={25} r={4.5} fill={colors.gray[90]} />
      </Svg>
    </Marker>
  );
}
