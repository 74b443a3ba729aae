import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { AppText } from './AppText';

// Without a number it is an empty ring, waiting to be picked.
export function NumberBadge({ number, style }) {
  const colors = useColors();
  const look = number
    ? { backgroundColor: colors.accentFill, borderColor: colors.card }
    : { borderColor: colors.quiet };

  return (
    <View style={[styles.badge, look, style]}>
      <AppText type="caption" color="onAccent" maxFontSizeMultiplier={1.3}>
        {number || ''}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
  },
});
