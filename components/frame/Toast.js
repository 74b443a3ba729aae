import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { ClosingContext } from '../../contexts/OverlayContext';
import { PaletteContext, useInverseColors } from '../../contexts/PaletteContext';
import { useToastMessage } from '../../contexts/ToastContext';
import { AppText } from '../basics/AppText';
import { Fade } from './Fade';

// Whatever is frontmost draws the toast, since a native modal would cover one drawn at the root.
// `style` gives its `top` or `bottom`.
export function Toast({ style }) {
  const message = useToastMessage();
  const isFocused = useIsFocused();
  const isClosing = use(ClosingContext);
  const inverse = useInverseColors();
  if (!message || !isFocused || isClosing) return null;

  return (
    <View style={[styles.band, style]}>
      <Fade rise={8} style={[styles.toast, { backgroundColor: inverse.field }]}>
        <PaletteContext value={inverse}>
          <AppText>{message}</AppText>
        </PaletteContext>
      </Fade>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    left: SPACE.screen,
    right: SPACE.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: SPACE.parts,
    borderRadius: RADIUS.button,
  },
});
