import { StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, TYPE } from '../../constants/typography';
import { useColors } from '../../contexts/PaletteContext';

// No input has a maxLength: it would silently cut a paste.
export function AppTextInput({ style, ...props }) {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accentFill}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TYPE.input, outlineStyle: 'solid', outlineWidth: 0 },
});
