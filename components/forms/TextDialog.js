import { useForm } from 'react-hook-form';
import { useConfirm } from '../../hooks/useConfirm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { TEXT } from '../../locales/en';
import { Dialog } from '../frame/Dialog';
import { FormField } from './FormField';

// Asks for one name, title or note. `onSave` resolves to whether it was saved; until it is, the
// dialog stays open with what was typed.
export function TextDialog({
  title,
  kind,
  initial = '',
  saveTitle = TEXT.actions.save,
  onSave,
  onClose,
  ...fieldProps
}) {
  const { confirmDiscard } = useConfirm();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { [kind]: initial },
  });
  useLeaveGuard(formState.isDirty);

  const saveOnce = useSubmitOnce(async (values) => {
    const isSaved = await onSave(values[kind]);
    if (isSaved) onClose();
    return isSaved;
  });
  const submit = handleSubmit(saveOnce);

  async function closeUnlessEdited() {
    if (!formState.isDirty || (await confirmDiscard())) onClose();
  }

  const buttons = [
    { title: TEXT.actions.cancel, kind: 'second', onPress: onClose },
    { title: saveTitle, onPress: submit },
  ];

  return (
    <Dialog title={title} buttons={buttons} onClose={closeUnlessEdited}>
      <FormField control={control} kind={kind} autoFocus onSubmitEditing={submit} {...fieldProps} />
    </Dialog>
  );
}
