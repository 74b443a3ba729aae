import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM } from '../../constants/colors';
import { useDevice } from '../../contexts/DeviceContext';
import { TEXT } from '../../locales/en';
import { Entrance } from './Entrance';

// What sheets and dialogs share. They are plain views rather than native modals, because iOS
// drops a modal that is presented while another is closing.
export function Overlay({ title, onClose, children }) {
  const { onBackButton } = useDevice();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (isFocused) return onBackButton(() => close());
  }, [isFocused, onBackButton]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { paddingTop: insets.top }]}
    >
      <Entrance style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={TEXT.actions.dismiss}
          onPress={onClose}
          style={styles.scrim}
        />
      </Entrance>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
});
