import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TYPE } from '../../constants/typography';
import { useFontScale } from '../../hooks/useFontScale';
import { shortenMiddle } from '../../text/shorten';
import { AppText } from './AppText';

// Heavier type runs wider.
const WIDTH_FACTORS = { codeTitle: 1.03, heading: 1.02 };

// Text that loses its middle, never its end, when it needs more than its `lines`.
export function FittedText({ text, lines, type = 'body', style, ...props }) {
  const em = TYPE[type].fontSize * useFontScale() * (WIDTH_FACTORS[type] ?? 1);
  const [width, setWidth] = useState(0);
  const fitted = useMemo(
    () => (width > 0 ? shortenMiddle(text, { lines, lineWidthInEms: width / em }) : text),
    [text, lines, width, em],
  );

  return (
    <AppText
      type={type}
      numberOfLines={lines}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.text, style]}
      {...props}
    >
      {fitted}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
});
