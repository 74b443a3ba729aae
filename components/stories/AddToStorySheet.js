import { useDevice } from '../../contexts/DeviceContext';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useToast } from '../../contexts/ToastContext';
import { TEXT } from '../../locales/en';
import { allStories } from '../../store/selectors';
import { ChooseOrNameSheet } from '../frame/ChooseOrNameSheet';
import { StoryRow } from './StoryRow';

const NAMING = {
  choice: TEXT.save.newStoryChoice,
  title: TEXT.stories.newTitle,
  placeholder: TEXT.stories.placeholder,
};

// Picks or names a story. `onAdd` resolves to whether the scenes were saved.
export function AddToStorySheet({ onAdd, onClose }) {
  const { newId } = useDevice();
  const stories = useScrapbook(allStories);
  const toast = useToast();

  async function addTo({ id = newId(), name }) {
    const isSaved = await onAdd({ id, name });
    if (isSaved) toast.show(TEXT.code.added(name));
    return isSaved;
  }

  return (
    <ChooseOrNameSheet
      title={TEXT.code.addToStory}
      records={stories}
      renderRow={(story, onPress) => <StoryRow story={story} onPress={onPress} />}
      naming={NAMING}
      onChoose={addTo}
      onClose={onClose}
    />
  );
}
