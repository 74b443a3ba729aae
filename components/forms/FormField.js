import { useController } from 'react-hook-form';
import { TEXT } from '../../locales/en';
import { countCharacters } from '../../text/characters';
import { findFieldError } from './fields';
import { TextField } from './TextField';

// `field` is one of those in `fields.js`. `findError` adds a rule to its own.
export function FormField({ control, field, findError, ...props }) {
  const controller = useController({
    control,
    name: field.name,
    defaultValue: '',
    shouldUnregister: true,
    rules: { validate: (text) => findFieldError(field, text) ?? findError?.(text) },
  });
  const { ref, value, onChange } = controller.field;

  return (
    <TextField
      ref={ref}
      label={field.label}
      value={value}
      onChangeText={onChange}
      counter={TEXT.counter(countCharacters(field.clean(value)), field.limit)}
      error={controller.fieldState.error?.message}
      multiline={field.isMultiline}
      returnKeyType={field.isMultiline ? 'default' : 'done'}
      {...props}
    />
  );
}
