import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/sizes';
import { PaletteContext, useColors } from '../../contexts/PaletteContext';
import { SavingContext } from '../../contexts/SavingContext';
import { KeyboardSpace } from './KeyboardSpace';
import { OverlayHost } from './OverlayHost';
import { ScrollingForm } from './ScrollingForm';
import { Toast } from './Toast';

// The frame of every screen. `backdrop` lies behind it all, edge to edge, and `footer` stays above
// the keyboard. `overlay` is from `useOverlay`, and follows the system's theme even where `palette`
// overrides it. Where the body `showsCode`, a toast covers the footer instead of the body.
export function Screen({
  palette,
  backdrop,
  header,
  footer,
  overlay,
  scrolls,
  showsCode,
  isModal,
  isSaving = false,
  children,
}) {
  const systemColors = useColors();
  const colors = palette ?? systemColors;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCovered = Boolean(overlay?.isOpen);
  const isBelowStatusBar = isModal && Platform.OS === 'ios';
  const paddingTop = isBelowStatusBar ? 0 : insets.top;
  const toastBottom = SPACE.parts + (footer ? 0 : insets.bottom);
  // A list passes under its footer.
  const footerEdge = !scrolls && !palette && { borderTopWidth: 1, borderColor: colors.border };

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      {isFocused && <StatusBar style={colors.isDark ? 'light' : 'dark'} />}
      {backdrop}
      <KeyboardSpace isBelowStatusBar={isBelowStatusBar}>
        <PaletteContext value={colors}>
          <SavingContext value={isSaving}>
            <View
              aria-hidden={isCovered}
              collapsable={false}
              style={[styles.content, { paddingTop }]}
            >
              {header}
              <View style={styles.content}>
                {scrolls ? <ScrollingForm>{children}</ScrollingForm> : children}
                {!isCovered && !showsCode && <Toast style={{ bottom: toastBottom }} />}
              </View>
              {footer && (
                <View style={[styles.footer, footerEdge, { marginBottom: insets.bottom }]}>
                  {footer}
                  {!isCovered && showsCode && <Toast style={styles.overFooter} />}
                </View>
              )}
            </View>
          </SavingContext>
        </PaletteContext>
        {overlay?.current && <OverlayHost overlay={overlay} />}
      </KeyboardSpace>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'box-none' },
  footer: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.screen,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.parts,
    pointerEvents: 'box-none',
  },
  overFooter: { top: SPACE.tight },
});
