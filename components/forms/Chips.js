import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

// A choice among a few `options`, each `{ value, label, icon }`.
export function Chips({ label, options, value, onChange }) {
  const colors = useColors();
  const chosen = { backgroundColor: colors.accentTint, borderColor: colors.accentFill };
  const unchosen = { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? 'accent' : 'quiet';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isChosen ? chosen : unchosen]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText type="heading" color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.parts,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
