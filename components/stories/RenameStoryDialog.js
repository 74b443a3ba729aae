import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { renameStory } from '../../store/changes/stories';
import { NAME_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';

export function RenameStoryDialog({ story, onClose }) {
  const save = useChange();
  return (
    <TextDialog
      title={TEXT.stories.renameTitle}
      field={NAME_FIELD}
      initial={story.name}
      onSave={(name) => save(renameStory, { id: story.id, name })}
      onClose={onClose}
    />
  );
}
