import { TEXT } from '../../locales/en';
import { useBackupActions } from '../backup/useBackupActions';
import { MenuSheet } from '../frame/MenuSheet';
import { useStoryActions } from './useStoryActions';

export function StoryMenu({ story, open, onClose }) {
  const actions = useStoryActions(open);
  const { copyStory } = useBackupActions(open);

  const choices = [
    { title: TEXT.actions.rename, icon: 'create-outline', onPress: () => actions.rename(story) },
    {
      title: TEXT.stories.duplicate,
      detail: TEXT.stories.duplicateHint,
      icon: 'duplicate-outline',
      onPress: () => actions.duplicate(story),
    },
    {
      title: TEXT.backup.copyStory,
      detail: TEXT.backup.copyStoryHint,
      icon: 'copy-outline',
      onPress: () => copyStory(story),
    },
    {
      title: TEXT.actions.delete,
      icon: 'trash-outline',
      color: 'danger',
      onPress: () => actions.askToDelete(story),
    },
  ];
  return <MenuSheet title={story.name} choices={choices} onClose={onClose} />;
}
