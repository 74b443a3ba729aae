import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/sizes';
import { PaletteContext, useColors } from '../../contexts/PaletteContext';
import { KeyboardSpace } from './KeyboardSpace';
import { Toast } from './Toast';

// The frame of every screen. `backdrop` lies behind it all, edge to edge, and `footer` stays above
// the keyboard. `overlay` is the open sheet or dialog, which follows the system's theme even where
// `palette` overrides it.
export function Screen({ palette, backdrop, header, footer, overlay, scrolls, isModal, children }) {
  const systemColors = useColors();
  const colors = palette ?? systemColors;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // A modal on iOS starts below the status bar.
  const startsLow = isModal && Platform.OS === 'ios';
  const paddingTop = startsLow ? 0 : insets.top;

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      {isFocused && <StatusBar style={colors.isDark ? 'light' : 'dark'} />}
      {backdrop}
      <KeyboardSpace startsLow={startsLow}>
        <PaletteContext value={colors}>
          <View aria-hidden={Boolean(overlay)} style={[styles.content, { paddingTop }]}>
            {header}
            <View style={styles.content}>
              {scrolls ? <ScrollingBody>{children}</ScrollingBody> : children}
              {!overlay && <Toast clearance={footer ? 0 : insets.bottom} />}
            </View>
            {footer && (
              <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
            )}
          </View>
        </PaletteContext>
        {overlay}
      </KeyboardSpace>
    </View>
  );
}

function ScrollingBody({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'box-none' },
  scrolled: { flexGrow: 1, gap: SPACE.parts, paddingHorizontal: SPACE.screen, paddingVertical: 4 },
  footer: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.screen,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.parts,
  },
});
