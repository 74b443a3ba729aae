import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ icon, label, color = 'accent' }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${color}Tint`] }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText type="heading" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.tight,
    paddingVertical: 4,
    borderRadius: RADIUS.badge,
  },
});
