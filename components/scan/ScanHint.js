import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CAMERA, GLASS } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/sizes';
import { PaletteContext } from '../../contexts/PaletteContext';
import { AppText } from '../basics/AppText';

// The child is a button to show above it.
export function ScanHint({ text, children }) {
  const insets = useSafeAreaInsets();
  return (
    <PaletteContext value={CAMERA}>
      <View style={[styles.area, { bottom: insets.bottom + SPACE.card }]}>
        {children}
        <View style={styles.pill}>
          <AppText isCentered>{text}</AppText>
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', alignSelf: 'center', maxWidth: '90%', gap: SPACE.parts },
  pill: {
    paddingHorizontal: SPACE.screen,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: GLASS,
  },
});
