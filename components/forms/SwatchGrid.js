import { StyleSheet, View } from 'react-native';
import { TINTS } from '../../constants/colors';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

// A choice among tinted tiles, each `{ value, label, color, icon }`.
export function SwatchGrid({ label, swatches, value, onChange }) {
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {swatches.map((swatch) => {
        const isChosen = swatch.value === value;
        const backgroundColor = colors[`${swatch.color}Tint`];
        return (
          <Touchable
            key={swatch.value}
            role="radio"
            aria-checked={isChosen}
            label={swatch.label}
            onPress={() => onChange(swatch.value)}
            style={[
              styles.swatch,
              { backgroundColor, borderColor: isChosen ? colors[swatch.color] : backgroundColor },
            ]}
          >
            <Icon name={swatch.icon} color={swatch.color} />
          </Touchable>
        );
      })}
    </View>
  );
}

export function TintGrid({ value, onChange }) {
  const swatches = TINTS.map((tint) => ({
    value: tint,
    label: TEXT.looks.tints[tint],
    color: tint,
    icon: tint === value ? 'checkmark-circle' : 'ellipse',
  }));
  return (
    <SwatchGrid label={TEXT.looks.color} swatches={swatches} value={value} onChange={onChange} />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  swatch: {
    flexGrow: 1,
    width: '21%',
    height: HEIGHT.secondButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
});
