import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { Icon } from './Icon';

// A rounded square in the tint of a palette colour.
export function Tile({ color, isLarge, children }) {
  const backgroundColor = useColors()[`${color}Tint`];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>{children}</View>
  );
}

export function IconTile({ icon, color = 'accent', isLarge }) {
  return (
    <Tile color={color} isLarge={isLarge}>
      <Icon name={icon} size={isLarge ? 30 : 20} color={color} />
    </Tile>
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
