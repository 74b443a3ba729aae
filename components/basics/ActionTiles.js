import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// A row of actions, each `{ title, icon, color, onPress }`, with its icon over its title.
export function ActionTiles({ actions, disabled }) {
  const colors = useColors();
  const look = { backgroundColor: colors.field, borderColor: colors.border };

  return (
    <View style={styles.row}>
      {actions.map(({ title, icon, color, onPress }) => (
        <Touchable
          key={title}
          label={title}
          disabled={disabled}
          onPress={onPress}
          style={[styles.tile, look]}
        >
          <Icon name={icon} size={20} color={color} />
          <AppText type="caption" isCentered maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.tight },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
