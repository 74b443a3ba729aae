import { useIsFocused, usePreventRemove } from 'expo-router';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../contexts/DeviceContext';
import { ClosingContext } from '../../contexts/OverlayContext';
import { SavingContext } from '../../contexts/SavingContext';
import { useTapGuard } from '../../contexts/TapGuardContext';
import { TEXT } from '../../locales/en';

// What sheets and dialogs share. They are plain views rather than native modals, because iOS
// drops a modal that is presented while another is closing.
export function Overlay({ title, isSaving = false, onClose, children }) {
  const { onBackButton } = useDevice();
  const { acceptsTap } = useTapGuard();
  const insets = useSafeAreaInsets();
  const isClosing = use(ClosingContext);
  const isInFront = useIsFocused() && !isClosing;

  function close() {
    if (!isSaving) onClose();
  }

  // Going back, by swipe or by button, closes this and leaves the screen where it is.
  usePreventRemove(isInFront, close);
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (isInFront) return onBackButton(() => onBack());
  }, [isInFront, onBackButton]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={close}
      style={[StyleSheet.absoluteFill, { paddingTop: insets.top }]}
    >
      <Pressable
        role="button"
        aria-label={TEXT.actions.dismiss}
        onPress={(event) => acceptsTap(event) && close()}
        style={StyleSheet.absoluteFill}
      />
      <SavingContext value={isSaving}>{children}</SavingContext>
    </View>
  );
}
