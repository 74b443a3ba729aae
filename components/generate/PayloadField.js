import { Platform, StyleSheet } from 'react-native';
import { checkTyped, TYPED_LIMITS } from '../../codes/checkTyped';
import { formatLabel } from '../../codes/formats';
import { payloadLength } from '../../codes/payload';
import { HEIGHT } from '../../constants/sizes';
import { TYPE } from '../../constants/typography';
import { TEXT } from '../../locales/en';
import { TextField } from '../forms/TextField';

// Everything that lets a keyboard rewrite what was typed.
const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

export function PayloadField({ code, onChange }) {
  const { format, payload } = code;
  const problem = checkTyped(code);

  return (
    <TextField
      multiline
      label={TEXT.generate.label}
      placeholder={TEXT.generate.placeholders[format]}
      value={payload}
      onChangeText={onChange}
      counter={TEXT.counter(payloadLength(payload), TYPED_LIMITS[format])}
      error={problem && TEXT.generate.errors[problem.cause](problem, formatLabel(code))}
      errorDetail={problem?.character && TEXT.generate.culprit(problem.character)}
      style={[styles.input, problem && styles.makesRoomForError]}
      keyboardType={format === 'code128' && Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
      {...VERBATIM}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 84, maxHeight: 124, fontFamily: TYPE.payload.fontFamily },
  makesRoomForError: { minHeight: HEIGHT.field },
});
