import { use, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { RevealFieldContext } from '../../contexts/RevealFieldContext';
import { Notice } from '../basics/Notice';
import { AppTextInput } from './AppTextInput';
import { FieldLabel } from './FieldLabel';

export function TextField({ label, counter, error, errorDetail, multiline, style, ...props }) {
  const colors = useColors();
  const [hasFocus, setHasFocus] = useState(false);
  const calmBorder = hasFocus ? colors.accentFill : colors.border;
  const look = { backgroundColor: colors.field, borderColor: error ? colors.danger : calmBorder };
  const reveal = use(RevealFieldContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!hasFocus) return;
    reveal(viewRef.current);
    return () => reveal(null);
  }, [hasFocus, reveal]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <FieldLabel label={label} counter={counter} />
      <AppTextInput
        aria-label={label}
        multiline={multiline}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={[styles.input, look, multiline && styles.multiline, style]}
        {...props}
      />
      {error && <Notice kind="error" message={error} detail={errorDetail} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  input: {
    minHeight: HEIGHT.field,
    paddingHorizontal: 14,
    paddingVertical: SPACE.parts,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  multiline: { minHeight: 104, maxHeight: 160, textAlignVertical: 'top' },
});
