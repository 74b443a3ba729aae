import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { renameStory } from '../../store/changes/stories';
import { TextDialog } from '../forms/TextDialog';

export function RenameStoryDialog({ story, onClose }) {
  const save = useChange();
  return (
    <TextDialog
      title={TEXT.stories.renameTitle}
      kind="name"
      initial={story.name}
      onSave={(name) => save(renameStory, { id: story.id, name })}
      onClose={onClose}
    />
  );
}
