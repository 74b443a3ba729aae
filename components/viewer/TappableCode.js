import { Pressable, StyleSheet } from 'react-native';
import { formatLabel } from '../../codes/formats';
import { useTapGuard } from '../../contexts/TapGuardContext';
import { TEXT } from '../../locales/en';
import { CodeImage } from '../codes/CodeImage';

// It gives no sign of a press, which would grey the code in front of a reader.
export function TappableCode({ code, drawing, fit, hint, onPress, style }) {
  const { acceptsTap } = useTapGuard();
  return (
    <Pressable
      role="img"
      aria-label={TEXT.code.label(code.title, formatLabel(code))}
      accessibilityHint={hint}
      accessibilityIgnoresInvertColors
      onPress={(event) => acceptsTap(event) && onPress()}
      style={[styles.code, style]}
    >
      <CodeImage drawing={drawing} moduleSize={fit.moduleSize} isTurned={fit.isTurned} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', justifyContent: 'center' },
});
