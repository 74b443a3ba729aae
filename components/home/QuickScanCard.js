import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

export function QuickScanCard({ onPress }) {
  const colors = useColors();
  return (
    <Touchable
      label={TEXT.scan.quickTitle}
      accessibilityHint={TEXT.home.quickScanHint}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.accentFill }]}
    >
      <Icon name="scan-outline" size={36} color="onAccent" />
      <View style={styles.lines}>
        <AppText type="title" color="onAccent">
          {TEXT.scan.quickTitle}
        </AppText>
        <AppText type="detail" color="onAccent">
          {TEXT.home.quickScanHint}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.screen,
    padding: SPACE.card,
    borderRadius: RADIUS.card,
  },
  lines: { flex: 1, gap: 2 },
});
