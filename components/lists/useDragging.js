import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// The reorderable list lets go of a row only when the finger lifts. A press can reach JavaScript
// after that, and a drag that started then would never end. So ask `isFingerDown` first.
export function useDragging() {
  const hasLifted = useSharedValue(false);
  const [isDragging, setDragging] = useState(false);

  const listProps = useMemo(
    () => ({
      // Left to itself, the list also takes sideways swipes, and with them the way back.
      panGesture: Gesture.Pan()
        .activeOffsetY([-4, 4])
        .failOffsetX([-20, 20])
        .onTouchesDown(() => {
          'worklet';
          hasLifted.set(false);
        })
        .onTouchesUp(() => {
          'worklet';
          hasLifted.set(true);
        })
        .onTouchesCancelled(() => {
          'worklet';
          hasLifted.set(true);
        }),
      onDragStart: () => {
        'worklet';
        scheduleOnRN(setDragging, true);
      },
      onDragEnd: () => {
        'worklet';
        scheduleOnRN(setDragging, false);
      },
    }),
    [hasLifted],
  );

  return { isDragging, isFingerDown: () => !hasLifted.get(), listProps };
}
