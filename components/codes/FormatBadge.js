import { StyleSheet, View } from 'react-native';
import { formatLabel } from '../../codes/formats';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { formatIcon } from './formatIcon';

export function FormatBadge({ code }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentTint }]}>
      <Icon name={formatIcon(code)} size={14} color="accent" />
      <AppText type="heading" color="accent">
        {formatLabel(code)}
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
