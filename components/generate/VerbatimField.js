import { Platform } from 'react-native';
import { TEXT } from '../../locales/en';
import { Notice } from '../basics/Notice';
import { TextField } from '../forms/TextField';

// Everything that lets a keyboard rewrite what was typed.
const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};
const SMART_PUNCTUATION = { '‘': "'", '’': "'", '“': '"', '”': '"', '—': '--' };

// On iOS only the ASCII keyboard leaves quotes and dashes alone, and it has no emoji or other
// scripts. So a field that is not `isAsciiOnly` offers to put them back.
export function VerbatimField({ isAsciiOnly, value, onChangeText, ...props }) {
  const isIos = Platform.OS === 'ios';
  const straightened = value.replace(/[‘’“”—]/g, (mark) => SMART_PUNCTUATION[mark]);

  return (
    <>
      <TextField
        value={value}
        onChangeText={onChangeText}
        keyboardType={isIos && isAsciiOnly ? 'ascii-capable' : 'default'}
        {...VERBATIM}
        {...props}
      />
      {isIos && straightened !== value && (
        <Notice
          kind="info"
          message={TEXT.generate.smartPunctuation}
          action={{ title: TEXT.generate.straighten, onPress: () => onChangeText(straightened) }}
        />
      )}
    </>
  );
}
