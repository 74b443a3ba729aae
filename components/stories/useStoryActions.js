import { useRouter } from 'expo-router';
import { useDevice } from '../../contexts/DeviceContext';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useChange } from '../../hooks/useChange';
import { useConfirm } from '../../hooks/useConfirm';
import { TEXT } from '../../locales/en';
import { deleteStory, duplicateStory, renameStory } from '../../store/changes/stories';
import { allStories } from '../../store/selectors';
import { firstCharacters } from '../../text/characters';
import { findByName, LIMITS } from '../../text/names';
import { NAME_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';

// What can be done with a story. `open` is that of the screen's overlay.
export function useStoryActions(open) {
  const { newId } = useDevice();
  const router = useRouter();
  const save = useChange();
  const stories = useScrapbook(allStories);
  const { confirmDelete } = useConfirm();

  function nameForCopy(name, number = 1) {
    const suffix = TEXT.stories.copySuffix(number);
    const candidate = firstCharacters(name, LIMITS.name - suffix.length).trim() + suffix;
    return findByName(stories, candidate) ? nameForCopy(name, number + 1) : candidate;
  }

  return {
    rename: ({ id, name }) =>
      open(TextDialog, {
        title: TEXT.stories.renameTitle,
        field: NAME_FIELD,
        initial: name,
        onSave: (typed) => save(renameStory, { id, name: typed }),
      }),

    duplicate(story) {
      const id = newId();
      open(TextDialog, {
        title: TEXT.stories.duplicate,
        field: NAME_FIELD,
        initial: nameForCopy(story.name),
        saveTitle: TEXT.actions.create,
        onSave: (name) => save(duplicateStory, { id: story.id, copy: { id, name } }),
        onSaved: () => router.push(`/story/${id}/edit`),
      });
    },

    async askToDelete({ id, name }) {
      if (await confirmDelete(TEXT.actions.confirmDelete(name), TEXT.stories.deleteMessage)) {
        save(deleteStory, { id });
      }
    },
  };
}
