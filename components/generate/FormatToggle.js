import { StyleSheet } from 'react-native';
import { TYPED_LIMITS } from '../../codes/checkTyped';
import { formatLabel } from '../../codes/formats';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { formatIcon } from '../codes/icons';

export function FormatToggle({ value, onChange }) {
  return (
    <Card role="radiogroup" aria-label={TEXT.generate.format} style={styles.track}>
      {Object.keys(TYPED_LIMITS).map((format) => (
        <Segment
          key={format}
          format={format}
          isChosen={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </Card>
  );
}

function Segment({ format, isChosen, onPress }) {
  const colors = useColors();
  const label = formatLabel({ format });
  const color = isChosen ? 'page' : 'quiet';

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={label}
      onPress={onPress}
      style={[styles.segment, isChosen && { backgroundColor: colors.text }]}
    >
      <Icon name={formatIcon({ format })} size={18} color={color} />
      <AppText type="button" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.button },
  segment: {
    flexGrow: 1,
    minWidth: '36%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    borderRadius: RADIUS.tile,
  },
});
