import type {LucideIcon} from 'lucide-react-native';
import {useId} from 'react';
import {View} from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Path,
  Polygon,
  Rect,
} from 'react-native-svg';

import {colors} from '@/constants/theme';

import {TONES, type Tone} from './tones';

const PARCEL_VERTICES = [
  [44, 38],
  [110, 26],
  [122, 90],
  [56, 102],
] as const;

interface IllustrationProps {
  /** The subject of the state, drawn on a disc beside the parcel. */
  icon: LucideIcon;
  tone?: Tone;
}

/** Strips of land with one measured parcel. */
export function Illustration({icon: Icon, tone = 'info'}: IllustrationProps) {
  const clipId = useId();

  return (
    <View aria-hidden className="h-36 w-48">
      <Svg width={176} height={128} viewBox="0 0 176 128">
        <Defs>
          <ClipPath id={clipId}>
            <Rect width={176} height={128} rx={24} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={176} height={128} fill={colors.brand[10]} />
          <Path
            d="M-22 50 44 38 56 102-10 114ZM102-16 190-32 198 10 110 26ZM56 102 122 90 132 142 66 154Z"
            fill={colors.brand[20]}
          />
          <Path
            d="M-22 50 198 10M-10 114 210 74M34-15 66 154M102-16 132 142"
            stroke={colors.white}
            strokeWidth={3}
          />
          <Polygon
            points={PARCEL_VERTICES.join(' ')}
            fill={colors.map.own}
            fillOpacity={0.45}
            stroke={colors.brand[50]}
            strokeWidth={2.5}
          />
          {PARCEL_VERTICES.map(([x, y]) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={5.5}
              fill={colors.white}
              stroke={colors.brand[50]}
              strokeWidth={2.5}
            />
          ))}
        </G>
      </Svg>
      <View
        className="absolute bottom-0 right-0 h-18 w-18 items-center justify-center rounded-full border-4 border-white"
        style={{
          backgroundColor:
            tone === 'info' ? colors.brand[50] : TONES[tone].color,
        }}>
        <Icon size={30} color={colors.white} />
      </View>
    </View>
  );
}
