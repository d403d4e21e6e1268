import {useEffect, type ReactNode} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const START_OFFSET = 160;
const DURATION_MS = 220;

interface SheetEntranceProps {
  isFullHeight: boolean;
  children: ReactNode;
}

/** Slides its children up on mount, unless the phone asks for reduced motion. */
export function SheetEntrance({isFullHeight, children}: SheetEntranceProps) {
  const offset = useSharedValue(START_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useEffect(() => {
    offset.set(
      withTiming(0, {duration: DURATION_MS, easing: Easing.out(Easing.cubic)}),
    );
  }, [offset]);

  return (
    <Animated.View
      style={[{flexShrink: 1, flexGrow: isFullHeight ? 1 : 0}, offsetStyle]}>
      {children}
    </Animated.View>
  );
}
