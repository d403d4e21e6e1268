import Move from 'lucide-react-native/icons/move';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {colors, shadows} from '@/constants/theme';
import type {ScreenPoint} from '@/services';

const WIDTH = 56;
/** The ring is centred on the vertex. The grip hangs below it, so the thumb does not hide it. */
const RING_DIAMETER = 40;
/** A shorter movement is a tap, which leaves the vertex unchanged. */
const MIN_DRAG_DISTANCE_DP = 4;

interface DragHandleProps {
  /** The screen position of the vertex. */
  point: ScreenPoint;
  onDrag: (offset: ScreenPoint) => void;
  onDrop: (offset: ScreenPoint) => void;
  onCancel: () => void;
}

/** Screen reader users move a vertex from its options sheet instead. */
export function DragHandle({point, onDrag, onDrop, onCancel}: DragHandleProps) {
  const touchOrigin = useSharedValue({x: 0, y: 0});
  const offset = useSharedValue({x: 0, y: 0});
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get().x}, {translateY: offset.get().y}],
  }));

  // Offsets count from the touch, since `translationX` and `translationY` omit the activation distance.
  const pan = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE_DP)
    .onBegin(event => touchOrigin.set({x: event.absoluteX, y: event.absoluteY}))
    .onUpdate(event => {
      const nextOffset = {
        x: event.absoluteX - touchOrigin.get().x,
        y: event.absoluteY - touchOrigin.get().y,
      };
      offset.set(nextOffset);
      scheduleOnRN(onDrag, nextOffset);
    })
    .onEnd((_, isCompleted) => {
      if (isCompleted) {
        scheduleOnRN(onDrop, offset.get());
      } else {
        scheduleOnRN(onCancel);
      }
      offset.set({x: 0, y: 0});
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        aria-hidden
        testID="drag-handle"
        style={[
          {
            position: 'absolute',
            left: point.x - WIDTH / 2,
            top: point.y - RING_DIAMETER / 2,
            width: WIDTH,
            alignItems: 'center',
          },
          offsetStyle,
        ]}>
        <View
          className="items-center justify-center rounded-full border-[3px] border-white"
          style={{width: RING_DIAMETER, height: RING_DIAMETER}}
        />
        <View className="h-2 w-[3px] bg-white" />
        <View
          className="h-12 w-12 items-center justify-center rounded-full border-[3px] border-white bg-brand-50"
          style={shadows.floating}>
          <Move size={22} color={colors.white} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
