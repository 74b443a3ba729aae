import { StyleSheet } from 'react-native';
import { checkTyped, TYPED_LIMITS } from '../../codes/checkTyped';
import { formatLabel } from '../../codes/formats';
import { payloadLength } from '../../codes/payload';
import { HEIGHT } from '../../constants/sizes';
import { TYPE } from '../../constants/typography';
import { TEXT } from '../../locales/en';
import { VerbatimField } from './VerbatimField';

export const describeProblem = (problem, code) =>
  problem && TEXT.generate.errors[problem.cause](problem, formatLabel(code));

export function PayloadField({ format, text, onChange }) {
  const problem = checkTyped({ format, payload: text });

  return (
    <VerbatimField
      multiline
      isAsciiOnly={format === 'code128'}
      label={TEXT.generate.label}
      placeholder={TEXT.generate.placeholders[format]}
      value={text}
      onChangeText={onChange}
      counter={TEXT.counter(payloadLength(text), TYPED_LIMITS[format])}
      error={describeProblem(problem, { format })}
      errorDetail={problem?.character && TEXT.generate.culprit(problem)}
      style={[styles.input, problem && styles.makesRoomForError]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 84, maxHeight: 124, fontFamily: TYPE.payload.fontFamily },
  makesRoomForError: { minHeight: HEIGHT.field },
});
