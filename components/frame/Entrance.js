import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 180;

// Fades in, from `rise` points below. Reanimated skips this under Reduce Motion.
export function Entrance({ rise = 0, style, ...props }) {
  const progress = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);

  return <Animated.View style={[style, motion]} {...props} />;
}
