import { useController } from 'react-hook-form';
import { countCharacters, toOneLine } from '../../codes/text';
import { TEXT } from '../../locales/en';
import { LIMITS } from '../../store/names';
import { TextField } from './TextField';

// Counts what will be stored, so stray spaces are free.
function lengthOf(kind, text) {
  return countCharacters(kind === 'note' ? text.trim() : toOneLine(text));
}

function findLengthError(kind, text) {
  const length = lengthOf(kind, text);
  if (length > LIMITS[kind]) return TEXT.fields.tooLong(length - LIMITS[kind], LIMITS[kind]);
  return length === 0 ? TEXT.fields[kind].missing : undefined;
}

// A form's field for one `kind` of text: 'name', 'title' or 'note'. `findError` adds a rule.
export function FormField({ control, kind, label = TEXT.fields[kind].label, findError, ...props }) {
  const { field, fieldState } = useController({
    control,
    name: kind,
    defaultValue: '',
    shouldUnregister: true,
    rules: { validate: (text) => findLengthError(kind, text) ?? findError?.(text) },
  });
  const { ref, value, onChange } = field;

  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      onChangeText={onChange}
      counter={TEXT.counter(lengthOf(kind, value), LIMITS[kind])}
      error={fieldState.error?.message}
      multiline={kind === 'note'}
      returnKeyType={kind === 'note' ? 'default' : 'done'}
      {...props}
    />
  );
}
