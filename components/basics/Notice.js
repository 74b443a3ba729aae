import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const KINDS = {
  info: { color: 'accent', fill: 'accentTint', icon: 'information-circle-outline' },
  caution: { color: 'caution', fill: 'cautionTint', icon: 'warning-outline' },
  error: { color: 'danger', fill: 'dangerTint', icon: 'alert-circle-outline' },
};

export function Notice({ kind, message, detail }) {
  const colors = useColors();
  const { color, fill, icon } = KINDS[kind];

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.words}>
        <AppText type="heading" color={color}>
          {message}
        </AppText>
        {detail && (
          <AppText type="detail" color={color}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: SPACE.tight,
    padding: SPACE.parts,
    borderRadius: RADIUS.tile,
  },
  words: { flex: 1, gap: 2 },
});
