import { updateAppState } from '../lists';
import { resumeScene, scenesIn } from '../selectors';

export function dismissRecovery(scrapbook) {
  return updateAppState(scrapbook, { wasRestored: undefined, unreadableCount: undefined });
}

export function rememberTorch(scrapbook, { torchLastOn }) {
  return updateAppState(scrapbook, { torchLastOn });
}

// Only a story that is left midway has a place to continue from.
export function rememberPlace(scrapbook, { storyId, sceneId }) {
  const scenes = scenesIn(scrapbook, storyId);
  const isMidway = sceneId !== scenes.at(0)?.id && sceneId !== scenes.at(-1)?.id;

  const previous = resumeScene(scrapbook, storyId);
  const others = (scrapbook.appState.resumeSceneIds ?? []).filter((id) => id !== previous?.id);
  return updateAppState(scrapbook, { resumeSceneIds: isMidway ? [...others, sceneId] : others });
}
