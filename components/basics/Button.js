import { ActivityIndicator, StyleSheet } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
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
export function Button({ title, label = title, icon, kind = 'main', isSaving, style, ...props }) {
  const colors = useColors();
  const { fill, color, minHeight } = KINDS[kind];

  return (
    <Touchable
      label={isSaving ? TEXT.actions.saving : label}
      style={[styles.button, { minHeight, backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {isSaving && <ActivityIndicator color={colors[color]} />}
      {icon && !isSaving && <Icon name={icon} size={20} color={color} />}
      <AppText type="button" color={color} isCentered style={styles.title}>
        {isSaving ? TEXT.actions.saving : title}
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
