import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The part of a screen that the keyboard leaves free. Android needs this too: an edge-to-edge
// window is not resized for the keyboard.
export function KeyboardSpace({ isBelowStatusBar, children }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(window.height);
  // The keyboard is measured from the top of the window, and covers the home bar's inset.
  const offset = (isBelowStatusBar ? window.height - height : 0) - insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={offset}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.fill}
    >
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
});
