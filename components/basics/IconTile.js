import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { Icon } from './Icon';

const FILLS = { accent: 'accentTint', danger: 'dangerTint', quiet: 'field' };

export function IconTile({ icon, color = 'accent', isLarge }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[FILLS[color]] }]}>
      <Icon name={icon} size={isLarge ? 30 : 20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  large: { width: 64, height: 64, borderRadius: RADIUS.list },
});
