import {memo} from 'react';
import Svg, {Circle, Line, Text} from 'react-native-svg';

import {colors, fonts} from '@/constants/theme';

const TICK_ANGLES = Array.from({length: 36}, (_, index) => index * 10);

/** A compass rose with north at the top. */
export const DialFace = memo(function DialFace({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle
        r={99}
        fill={colors.gray[10]}
        stroke={colors.gray[20]}
        strokeWidth={1.5}
      />
      {TICK_ANGLES.map(angle => {
        const isCardinal = angle % 90 === 0;
        return (
          <Line
            key={angle}
            y1={-94}
            y2={isCardinal ? -84 : -89}
            stroke={isCardinal ? colors.gray[60] : colors.gray[30]}
            strokeWidth={isCardinal ? 2 : 1.25}
            transform={`rotate(${angle})`}
          />
        );
      })}
      <Text
        y={-67}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={17}
        fill={colors.gray[70]}>
        N
      </Text>
    </Svg>
  );
});
