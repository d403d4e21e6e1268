import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors} from '@/constants/theme';

import {DialFace} from './DialFace';
import {RotatingLayer} from './RotatingLayer';

interface CompassDialProps {
  size: number;
  /** The true direction in which the top of the phone points. */
  headingDeg: number;
  bearingDeg: number;
  hasArrived: boolean;
  accessibilityLabel: string;
}

export function CompassDial({
  size,
  headingDeg,
  bearingDeg,
  hasArrived,
  accessibilityLabel,
}: CompassDialProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="overflow-hidden"
      style={{width: size, height: size}}>
      {hasArrived ? (
        <View className="flex-1 items-center justify-center rounded-full bg-success-10">
          <Check size={size / 2} strokeWidth={3} color={colors.success[60]} />
        </View>
      ) : (
        <>
          <RotatingLayer rotationDeg={-headingDeg}>
            <DialFace size={size} />
          </RotatingLayer>
          <RotatingLayer
            rotationDeg={bearingDeg - headingDeg}
            testID="direction-arrow">
            <Svg width={size} height={size} viewBox="-100 -100 200 200">
              <Path
                d="M0-58 36 44 0 22-36 44Z"
                fill={colors.brand[50]}
                stroke={colors.brand[50]}
                strokeWidth={6}
                strokeLinejoin="round"
              />
            </Svg>
          </RotatingLayer>
        </>
      )}
    </View>
  );
}
