import { useToast } from '../contexts/ToastContext';
import { TEXT } from '../locales/en';
import { deleteScene, restoreScenes } from '../store/changes/scenes';
import { useChange } from './useChange';

// Deletes without asking, and offers Undo. A double tap also hits the row that moves up, so one
// Undo covers every scene deleted while it is on offer.
export function useDeleteScene() {
  const save = useChange();
  const showToast = useToast();

  function undoToast(scenes) {
    const action = { title: TEXT.actions.undo, onPress: () => save(restoreScenes, { scenes }) };
    return { message: TEXT.scene.deleted(scenes.length), action, scenes };
  }

  return async (scene) => {
    if (!(await save(deleteScene, scene))) return;
    showToast((current) => undoToast([...(current?.scenes ?? []), scene]));
  };
}
