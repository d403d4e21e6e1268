import type {LatLon} from '@hotar/core';
import {View} from 'react-native';

import {useServices, type ScreenPoint} from '@/services';

import {AppText} from '../AppText';
import {Z_INDEX} from './zIndex';

const CHARACTER_WIDTH = 8;
const HORIZONTAL_PADDING = 22;
const MAX_WIDTH = 168;
const HEIGHT = 24;

/** A marker needs its size before its text is laid out, so the width is estimated. */
export function estimateLabelWidth(text: string): number {
  return Math.min(
    MAX_WIDTH,
    text.length * CHARACTER_WIDTH + HORIZONTAL_PADDING,
  );
}

interface LabelMarkerProps {
  position: LatLon;
  text: string;
  anchor?: ScreenPoint;
  onPress?: () => void;
}

export function LabelMarker({text, ...markerProps}: LabelMarkerProps) {
  const {Marker} = useServices().map;
  const width = estimateLabelWidth(text);

  return (
    <Marker
      {...markerProps}
      width={width}
      height={HEIGHT}
      zIndex={Z_INDEX.label}
      contentKey={text}
      accessibilityLabel={text}>
      <View
        className="h-6 justify-center rounded-full bg-map-label px-2"
        style={{maxWidth: width}}>
        <AppText
          variant="label"
          allowFontScaling={false}
          numberOfLines={1}
          className="font-semibold text-[13px] leading-[18px] text-white">
          {text}
        </AppText>
      </View>
    </Marker>
  );
}
