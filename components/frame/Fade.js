import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePresence } from './usePresence';

// Fades in, from `rise` points below.
export function Fade({ rise = 0, style, ...props }) {
  const presence = usePresence();
  const motion = useAnimatedStyle(() => ({
    opacity: presence.get(),
    transform: [{ translateY: (1 - presence.get()) * rise }],
  }));

  return <Animated.View style={[style, motion]} {...props} />;
}
