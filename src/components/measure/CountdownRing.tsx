import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {colors} from '@/constants/theme';

import {AppText} from '../AppText';

const SIZE = 56;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const REFRESH_INTERVAL_MS = 100;

interface CountdownRingProps {
  startMs: number;
  durationMs: number;
  accessibilityLabel: string;
}

/** A ring that fills over `durationMs`, around the seconds that remain. */
export function CountdownRing({
  startMs,
  durationMs,
  accessibilityLabel,
}: CountdownRingProps) {
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedMs(Math.min(durationMs, Date.now() - startMs)),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startMs, durationMs]);

  const progress = elapsedMs / durationMs;
  const circle = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 10) * 10}
      className="h-14 w-14 items-center justify-center">
      <View
        className="absolute inset-0"
        style={{transform: [{rotate: '-90deg'}]}}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.brand[20]} />
          <Circle
            {...circle}
            stroke={colors.brand[50]}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - progress)}
          />
        </Svg>
      </View>
      <AppText variant="header" isNumeric allowFontScaling={false}>
        {Math.ceil((durationMs - elapsedMs) / 1000)}
      </AppText>
    </View>
  );
}
