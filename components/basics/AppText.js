import { Text } from 'react-native';
import { MAX_FONT_SCALE, TYPE } from '../../constants/typography';
import { useColors } from '../../contexts/PaletteContext';

// `type` names a text style and `color` a colour of the palette.
export function AppText({ type = 'body', color = 'text', isCentered, style, ...props }) {
  const colors = useColors();
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPE[type], { color: colors[color], textAlign }, style]}
      {...props}
    />
  );
}
