import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { addStory } from '../../store/changes/stories';
import { NAME_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';

export function NewStoryDialog({ onClose }) {
  const { newId } = useDevice();
  const save = useChange();
  const router = useRouter();
  const [id] = useState(newId);

  return (
    <TextDialog
      title={TEXT.stories.newTitle}
      field={NAME_FIELD}
      placeholder={TEXT.stories.placeholder}
      saveTitle={TEXT.actions.create}
      onSave={(name) => save(addStory, { id, name })}
      onSaved={() => router.navigate(`/story/${id}/edit`)}
      onClose={onClose}
    />
  );
}
