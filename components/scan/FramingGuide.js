import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { CAMERA, WHITE } from '../../constants/colors';

export const GUIDE_SIZE = 236;
const CORNERS = [
  'M4 48V28A24 24 0 0 1 28 4H48',
  'M188 4H208A24 24 0 0 1 232 28V48',
  'M232 188V208A24 24 0 0 1 208 232H188',
  'M48 232H28A24 24 0 0 1 4 208V188',
].join('');

// A lone code is read anywhere in the picture. Of several, the one in here is taken.
export function FramingGuide({ isLocked }) {
  const scale = useSharedValue(1);
  const motion = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isLocked) scale.set(withTiming(0.9, { duration: 160 }));
    else scale.set(withRepeat(withTiming(1.04, { duration: 1400 }), -1, true));
  }, [isLocked, scale]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
      <Animated.View style={motion}>
        <Svg width={GUIDE_SIZE} height={GUIDE_SIZE}>
          <Path
            d={CORNERS}
            fill="none"
            stroke={isLocked ? CAMERA.accentFill : WHITE}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
