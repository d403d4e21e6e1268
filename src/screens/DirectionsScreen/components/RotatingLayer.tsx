import {calculateRotation} from '@hotar/core';
import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 200;

interface RotatingLayerProps {
  rotationDeg: number;
  testID?: string;
  children: ReactNode;
}

/** Fills its parent and turns the short way round, also across north. */
export function RotatingLayer({
  rotationDeg,
  testID,
  children,
}: RotatingLayerProps) {
  const unwrappedDeg = useRef(rotationDeg);
  const animatedDeg = useSharedValue(rotationDeg);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${animatedDeg.get()}deg`}],
  }));

  useEffect(() => {
    unwrappedDeg.current += calculateRotation(
      unwrappedDeg.current,
      rotationDeg,
    );
    animatedDeg.set(withTiming(unwrappedDeg.current, {duration: DURATION_MS}));
  }, [rotationDeg, animatedDeg]);

  return (
    <Animated.View
      testID={testID}
      style={[StyleSheet.absoluteFill, rotationStyle]}>
      {children}
    </Animated.View>
  );
}
