import { useRouter } from 'expo-router';
import { useDevice } from '../../contexts/DeviceContext';
import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { addStory } from '../../store/changes/stories';
import { TextDialog } from '../forms/TextDialog';

export function NewStoryDialog({ onClose }) {
  const { newId } = useDevice();
  const save = useChange();
  const router = useRouter();

  async function create(name) {
    const id = newId();
    const isSaved = await save(addStory, { id, name });
    if (isSaved) router.navigate(`/story/${id}/edit`);
    return isSaved;
  }

  return (
    <TextDialog
      title={TEXT.stories.newTitle}
      kind="name"
      placeholder={TEXT.stories.placeholder}
      saveTitle={TEXT.actions.create}
      onSave={create}
      onClose={onClose}
    />
  );
}
