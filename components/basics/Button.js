import { StyleSheet } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  main: { fill: 'accentFill', color: 'onAccent', minHeight: HEIGHT.mainButton },
  second: { fill: 'field', color: 'text', minHeight: HEIGHT.secondButton },
  tinted: { fill: 'accentTint', color: 'accent', minHeight: HEIGHT.secondButton },
  plain: { color: 'accent', minHeight: HEIGHT.touch },
};

// `label` is for screen readers, where the title alone says too little.
export function Button({ title, label = title, icon, kind = 'main', style, ...props }) {
  const colors = useColors();
  const { fill, color, minHeight } = KINDS[kind];

  return (
    <Touchable
      label={label}
      style={[styles.button, { minHeight, backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText type="button" color={color} isCentered style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.parts,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
  },
  title: { flexShrink: 1 },
});
