import type {LatLon} from '@hotar/core';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import {colors} from '@/constants/theme';
import {useServices} from '@/services';

import {AppText} from '../AppText';
import {mergeClasses} from '../mergeClasses';
import {Z_INDEX} from './zIndex';

const STATE_CLASSES = {
  default: 'bg-white',
  active: 'bg-map-own',
  reached: 'bg-success-60',
  error: 'border-error-60 bg-error-10',
};

const DIAMETER = 28;
const CHARACTER_WIDTH = 9;
const MAX_WIDTH = 80;
/** A pressable marker's box is larger than its disc, so a thumb can hit it. */
const TOUCH_TARGET_SIZE = 48;

interface VertexMarkerProps {
  position: LatLon;
  label: string;
  state?: keyof typeof STATE_CLASSES;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

export function VertexMarker({
  label,
  state = 'default',
  ...markerProps
}: VertexMarkerProps) {
  const {Marker} = useServices().map;
  const labelWidth =
    state === 'reached' ? 0 : label.length * CHARACTER_WIDTH + 10;
  const discWidth = Math.min(MAX_WIDTH, Math.max(DIAMETER, labelWidth));
  const boxSize = markerProps.onPress ? TOUCH_TARGET_SIZE : DIAMETER;

  return (
    <Marker
      {...markerProps}
      width={Math.max(boxSize, discWidth)}
      height={boxSize}
      zIndex={state === 'active' ? Z_INDEX.activeVertex : Z_INDEX.vertex}
      contentKey={`${state}:${label}`}>
      <View
        className={mergeClasses(
          'h-7 items-center justify-center rounded-full border-2 border-gray-90',
          STATE_CLASSES[state],
        )}
        style={{width: discWidth}}>
        {state === 'reached' ? (
          <Check size={15} strokeWidth={3} color={colors.white} />
        ) : (
          <AppText
            allowFontScaling={false}
            numberOfLines={1}
            className="font-bold text-[13px] leading-[18px]">
            {label}
          </AppText>
        )}
      </View>
    </Marker>
  );
}
