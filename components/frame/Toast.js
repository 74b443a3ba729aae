import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { DARK, LIGHT } from '../../constants/colors';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { PaletteContext, useColors } from '../../contexts/PaletteContext';
import { useCurrentToast, useToast } from '../../contexts/ToastContext';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Entrance } from './Entrance';

// Whatever is frontmost draws the toast, since a native modal would cover one drawn at the root.
export function Toast({ clearance = 0 }) {
  const toast = useCurrentToast();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const inverse = useColors().isDark ? LIGHT : DARK;
  if (!toast || !isFocused) return null;

  const { message, action } = toast;

  function runAction() {
    showToast(null);
    action.onPress();
  }

  return (
    <View style={[styles.place, !action && styles.untouchable, { marginBottom: clearance }]}>
      <Entrance rise={8} style={[styles.toast, { backgroundColor: inverse.field }]}>
        <PaletteContext value={inverse}>
          <AppText style={styles.message}>{message}</AppText>
          {action && <Button kind="plain" title={action.title} onPress={runAction} />}
        </PaletteContext>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: SPACE.screen,
    right: SPACE.screen,
    bottom: SPACE.parts,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: HEIGHT.touch,
    paddingHorizontal: 6,
    borderRadius: RADIUS.button,
  },
  message: { flexShrink: 1, padding: SPACE.parts },
});
