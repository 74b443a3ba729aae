import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { bookmarkedScene } from '../../store/bookmarks';
import { deleteScene, restoreScene } from '../../store/changes/scenes';
import { byId } from '../../store/lists';
import { scenesIn } from '../../store/selectors';

const orderOf = (scenes) => scenes.map(({ id }) => id).join();

// Deletes a scene without asking. `undoable` is the last one deleted, for as long as the story's
// other scenes stay as that left them.
export function useSceneDeletion(storyId) {
  const save = useChange();
  const scenes = useScrapbook(scenesIn, storyId);
  const [last, setLast] = useState(null);

  async function remove({ id, code: { title } }) {
    // An earlier change may still be waiting, so the scenes are noted when this one's turn comes.
    let before;
    function noteAndDelete(scrapbook) {
      before = scrapbook;
      return deleteScene(scrapbook, { id });
    }
    const scene = (await save(noteAndDelete)) && byId(before.scenes).get(id);
    if (!scene) return;

    const others = scenesIn(before, storyId).filter((other) => other !== scene);
    const wasBookmarked = bookmarkedScene(before, storyId) === scene;
    setLast({ title, scene, wasBookmarked, order: orderOf(others) });
    AccessibilityInfo.announceForAccessibility(TEXT.scene.canUndo(title));
  }

  async function undo() {
    if (!(await save(restoreScene, last))) return;
    AccessibilityInfo.announceForAccessibility(TEXT.scene.restored(last.title));
  }

  return { remove, undo, undoable: last?.order === orderOf(scenes) ? last : null };
}
