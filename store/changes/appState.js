import { bookmarkedScene, moveBookmark } from '../bookmarks';
import { byId, updateAppState } from '../lists';

export function dismissRecovery(scrapbook) {
  return updateAppState(scrapbook, { wasRestored: undefined, unreadableCount: undefined });
}

export function rememberTorch(scrapbook, { torchLastOn }) {
  return updateAppState(scrapbook, { torchLastOn });
}

export function bookmarkScene(scrapbook, { id }, { now }) {
  const scene = byId(scrapbook.scenes).get(id);
  if (!scene) return scrapbook;

  const { storyId } = scene;
  const oldSceneId = bookmarkedScene(scrapbook, storyId)?.id;
  const sceneId = scene.sortIndex > 0 ? id : undefined;
  return moveBookmark(scrapbook, { storyId, oldSceneId, sceneId }, now);
}
