import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';

export function Card({ style, ...props }) {
  const colors = useColors();
  const look = { backgroundColor: colors.card, borderColor: colors.border };
  return <View style={[styles.card, look, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
