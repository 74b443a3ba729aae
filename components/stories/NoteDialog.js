import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { writeNote } from '../../store/changes/scenes';
import { NOTE_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';

export function NoteDialog({ scene, onClose }) {
  const save = useChange();
  return (
    <TextDialog
      title={scene.code.title}
      field={NOTE_FIELD}
      initial={scene.note}
      placeholder={TEXT.scene.notePlaceholder}
      onSave={(note) => save(writeNote, { id: scene.id, note })}
      onClose={onClose}
    />
  );
}
