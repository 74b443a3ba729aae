import { useRouter } from 'expo-router';
import { TEXT } from '../../locales/en';
import { MenuSheet } from '../frame/MenuSheet';

export function AddMenu({ onNewCategory, onNewStory, onClose }) {
  const router = useRouter();

  function leaveFor(route) {
    onClose();
    router.navigate(route);
  }

  const choices = [
    {
      title: TEXT.scan.saveTitle,
      detail: TEXT.home.scanHint,
      icon: 'camera-outline',
      onPress: () => leaveFor('/scan'),
    },
    {
      title: TEXT.generate.title,
      detail: TEXT.home.generateHint,
      icon: 'text-outline',
      onPress: () => leaveFor('/generate'),
    },
    {
      title: TEXT.categories.newTitle,
      detail: TEXT.home.categoryHint,
      icon: 'folder-outline',
      onPress: onNewCategory,
    },
    {
      title: TEXT.stories.newTitle,
      detail: TEXT.home.storyHint,
      icon: 'map-outline',
      onPress: onNewStory,
    },
  ];
  return <MenuSheet title={TEXT.home.add} choices={choices} onClose={onClose} />;
}
