import { TEXT } from '../../locales/en';
import { MenuSheet } from '../frame/MenuSheet';
import { useStoryActions } from './useStoryActions';

export function StoryMenu({ story, open, onClose }) {
  const actions = useStoryActions(open);

  const choices = [
    { title: TEXT.actions.rename, icon: 'create-outline', onPress: () => actions.rename(story) },
    {
      title: TEXT.stories.duplicate,
      detail: TEXT.stories.duplicateHint,
      icon: 'duplicate-outline',
      onPress: () => actions.duplicate(story),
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
