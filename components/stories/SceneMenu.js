import { useToast } from '../../contexts/ToastContext';
import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { reorder } from '../../store/changes/reorder';
import { MenuSheet } from '../frame/MenuSheet';
import { ChangeCodeSheet } from './ChangeCodeSheet';
import { NoteDialog } from './NoteDialog';

export function SceneMenu({ scene, sceneCount, open, onClose }) {
  const save = useChange();
  const toast = useToast();
  const { id, code, sortIndex } = scene;

  async function moveTo(index) {
    if (await save(reorder, { collection: 'scenes', id, index })) {
      toast.show(TEXT.lists.moved(code.title, index + 1, sceneCount));
    }
  }

  const choices = [
    {
      title: TEXT.code.editNote,
      icon: 'create-outline',
      onPress: () => open(NoteDialog, { scene }),
    },
    {
      title: TEXT.scene.changeCode,
      detail: TEXT.scene.changeCodeHint,
      icon: 'swap-horizontal-outline',
      onPress: () => open(ChangeCodeSheet, { scene }),
    },
    sortIndex > 0 && { title: TEXT.scene.toTop, icon: 'arrow-up', onPress: () => moveTo(0) },
    sortIndex < sceneCount - 1 && {
      title: TEXT.scene.toEnd,
      icon: 'arrow-down',
      onPress: () => moveTo(sceneCount - 1),
    },
  ];
  return <MenuSheet title={code.title} choices={choices.filter(Boolean)} onClose={onClose} />;
}
