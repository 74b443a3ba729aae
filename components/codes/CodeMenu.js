import { TEXT } from '../../locales/en';
import { MenuSheet } from '../frame/MenuSheet';
import { ReplaceMenu } from './ReplaceMenu';
import { useCodeActions } from './useCodeActions';

// A code's "More" menu, the same in the viewer and on a row.
export function CodeMenu({ code, open, onClose }) {
  const actions = useCodeActions(open);

  const choices = [
    { title: TEXT.actions.rename, icon: 'create-outline', onPress: () => actions.rename(code) },
    { title: TEXT.code.move, icon: 'folder-outline', onPress: () => actions.move([code]) },
    { title: TEXT.code.addToStory, icon: 'map-outline', onPress: () => actions.addToStory([code]) },
    {
      title: code.pinned ? TEXT.code.unpin : TEXT.code.pin,
      icon: code.pinned ? 'bookmark' : 'bookmark-outline',
      onPress: () => actions.togglePin(code),
    },
    {
      title: TEXT.replace.title,
      icon: 'swap-horizontal-outline',
      onPress: () => open(ReplaceMenu, { code }),
    },
    {
      title: TEXT.actions.delete,
      icon: 'trash-outline',
      color: 'danger',
      onPress: () => actions.askToDelete([code]),
    },
  ];
  return <MenuSheet title={code.title} choices={choices} onClose={onClose} />;
}
