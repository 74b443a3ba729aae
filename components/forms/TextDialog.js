import { useForm } from 'react-hook-form';
import { useConfirm } from '../../hooks/useConfirm';
import { useSaving } from '../../hooks/useSaving';
import { TEXT } from '../../locales/en';
import { Dialog } from '../frame/Dialog';
import { FormField } from './FormField';

// Asks for one name, title or note. `onSave` resolves to whether it was saved; until it is, the
// dialog stays open with what was typed. `onSaved` runs as it closes. `onCancel` is for leading
// somewhere else than out, when it is left unsaved.
export function TextDialog({
  title,
  field,
  initial = '',
  saveTitle = TEXT.actions.save,
  onSave,
  onSaved,
  onClose,
  onCancel = onClose,
  placeholder,
  findError,
}) {
  const { confirmDiscard } = useConfirm();
  const { isSaving, run } = useSaving();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { [field.name]: initial },
  });
  const { isDirty } = formState;

  const submit = handleSubmit(async ({ [field.name]: text }) => {
    if (!(await run(() => onSave(text)))) return;
    onClose();
    onSaved?.(text);
  });

  async function cancelUnlessEdited() {
    if (!isDirty || (await confirmDiscard())) onCancel();
  }

  const buttons = [
    { title: TEXT.actions.cancel, kind: 'second', onPress: onCancel },
    { title: saveTitle, isSaving, onPress: submit },
  ];

  return (
    <Dialog title={title} buttons={buttons} isSaving={isSaving} onClose={cancelUnlessEdited}>
      <FormField
        control={control}
        field={field}
        autoFocus
        onSubmitEditing={submit}
        placeholder={placeholder}
        findError={findError}
      />
    </Dialog>
  );
}
