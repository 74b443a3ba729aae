import { useEffect } from 'react';
import {
  ActivityIndicator,
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { Overlay } from './Overlay';
import { Toast } from './Toast';
import { usePresence } from './usePresence';

const PULL_TO_CLOSE = 80;
const FLICK_POINTS_A_SECOND = 500;

// The children scroll. A sheet whose content is a list gives that as `list` instead.
export function Sheet({ title, isSaving, onClose, list, footer, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const presence = usePresence();
  const height = useSharedValue(useWindowDimensions().height);
  const pulled = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    transform: [{ translateY: pulled.get() + (1 - presence.get()) * height.get() }],
  }));

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const pull = Gesture.Pan()
    .enabled(!isSaving)
    .onUpdate(({ translationY }) => {
      'worklet';
      pulled.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }) => {
      'worklet';
      if (translationY > PULL_TO_CLOSE || velocityY > FLICK_POINTS_A_SECOND) scheduleOnRN(onClose);
      else pulled.set(withTiming(0));
    });

  const look = { backgroundColor: colors.card, paddingBottom: list ? 0 : insets.bottom };

  return (
    <Overlay title={title} isSaving={isSaving} onClose={onClose}>
      <View style={styles.above} />
      <Animated.View
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
        style={[styles.panel, look, motion]}
      >
        <GestureDetector gesture={pull}>
          <View collapsable={false} style={styles.top}>
            <View style={[styles.handle, { backgroundColor: colors.quiet }]} />
            <View style={styles.titleRow}>
              <AppText type="title" role="heading" numberOfLines={3} style={styles.title}>
                {title}
              </AppText>
              {isSaving && (
                <ActivityIndicator aria-label={TEXT.actions.saving} color={colors.quiet} />
              )}
            </View>
          </View>
        </GestureDetector>
        {list ?? (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.block}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.block, styles.footer]}>{footer}</View>}
        {/* Above the sheet, it could cover a code. */}
        <Toast style={styles.toast} />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  above: { flex: 1, minHeight: SPACE.card, pointerEvents: 'none' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  top: {
    gap: SPACE.parts,
    paddingHorizontal: SPACE.screen,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.parts,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, opacity: 0.35 },
  titleRow: { flexDirection: 'row', gap: SPACE.tight },
  title: { flex: 1 },
  block: { gap: SPACE.parts, paddingHorizontal: SPACE.screen, paddingBottom: SPACE.screen },
  footer: { gap: SPACE.tight, paddingTop: 4 },
  toast: { top: SPACE.tight, alignItems: 'flex-end' },
});
