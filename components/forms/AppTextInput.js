import { use } from 'react';
import { TextInput } from 'react-native';
import { MAX_FONT_SCALE, TYPE } from '../../constants/typography';
import { useColors } from '../../contexts/PaletteContext';
import { SavingContext } from '../../contexts/SavingContext';

// No input has a maxLength: it would silently cut a paste.
export function AppTextInput({ style, ...props }) {
  const colors = useColors();
  const isSaving = use(SavingContext);
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.accentFill}
      readOnly={isSaving}
      style={[TYPE.input, { color: colors.text }, style]}
      {...props}
    />
  );
}
