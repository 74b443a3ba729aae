import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { AppText } from '../basics/AppText';
import { Entrance } from './Entrance';
import { Overlay } from './Overlay';
import { Toast } from './Toast';

const PULL_TO_CLOSE = 64;

// The children scroll. A sheet whose content is a list gives that as `list` instead.
export function Sheet({ title, onClose, list, footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pulled = useSharedValue(0);
  const followsFinger = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));

  const pull = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > PULL_TO_CLOSE) onClose();
      else pulled.set(withTiming(0));
    });

  const look = { backgroundColor: colors.card, paddingBottom: list ? 0 : insets.bottom };

  return (
    <Overlay title={title} onClose={onClose}>
      <View style={styles.above}>
        <Toast />
      </View>
      <Entrance rise={48} style={styles.shrinks}>
        <Animated.View style={[styles.panel, look, followsFinger]}>
          <GestureDetector gesture={pull}>
            <View collapsable={false} style={styles.top}>
              <View style={[styles.handle, { backgroundColor: colors.quiet }]} />
              <AppText type="title" role="heading" numberOfLines={3}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          {list ?? (
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.block}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={[styles.block, styles.footer]}>{footer}</View>}
        </Animated.View>
      </Entrance>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  above: { flex: 1, minHeight: 68, pointerEvents: 'box-none' },
  shrinks: { flexShrink: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  top: {
    gap: SPACE.parts,
    paddingHorizontal: SPACE.screen,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.parts,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, opacity: 0.35 },
  block: { gap: SPACE.parts, paddingHorizontal: SPACE.screen, paddingBottom: SPACE.screen },
  footer: { gap: SPACE.tight, paddingTop: 4 },
});
