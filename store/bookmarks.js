import { byId, updateAppState } from './lists';
import { scenesIn } from './selectors';

const FINISHED_FOR_MS = 12 * 60 * 60 * 1000;

// A story's bookmark is the scene at which it was left. The first scene needs none.
function bookmarkedScenes({ appState, scenes }) {
  return (appState.resumeSceneIds ?? []).map((id) => byId(scenes).get(id)).filter(Boolean);
}

export function bookmarkedScene(scrapbook, storyId) {
  return bookmarkedScenes(scrapbook).find((scene) => scene.storyId === storyId);
}

// Where a story opens, if not at its start. One that was played to its end starts afresh in time.
export function sceneToOpen(scrapbook, storyId) {
  const scene = bookmarkedScene(scrapbook, storyId);
  const leftForMs = Date.now() - Date.parse(scrapbook.appState.storiesLeftAt?.[storyId]);
  const isOver = scene === scenesIn(scrapbook, storyId).at(-1) && leftForMs >= FINISHED_FOR_MS;
  return isOver ? undefined : scene;
}

// Swaps the bookmark at `oldSceneId` for one at `sceneId`. Either may be missing.
export function moveBookmark(scrapbook, { storyId, oldSceneId, sceneId }, now) {
  const { resumeSceneIds = [], storiesLeftAt } = scrapbook.appState;
  const leftAt = { ...storiesLeftAt, [storyId]: now };
  if (!sceneId) delete leftAt[storyId];

  const others = resumeSceneIds.filter((id) => id !== oldSceneId);
  return updateAppState(scrapbook, {
    resumeSceneIds: sceneId ? [...others, sceneId] : others,
    storiesLeftAt: leftAt,
  });
}

// Or else adding a scene would bring a long-finished story's bookmark back.
export function dropExpiredBookmarks(scrapbook) {
  return bookmarkedScenes(scrapbook)
    .filter(({ storyId }) => !sceneToOpen(scrapbook, storyId))
    .reduce((rest, { id, storyId }) => moveBookmark(rest, { storyId, oldSceneId: id }), scrapbook);
}

// A bookmark whose scene a change deleted moves to the next scene, or else to the last.
export function followDeletedScenes(before, after, now) {
  const survives = ({ id }) => byId(after.scenes).has(id);
  const deleted = bookmarkedScenes(before).filter((scene) => !survives(scene));

  return deleted.reduce((scrapbook, { id, storyId, sortIndex }) => {
    const next =
      scenesIn(before, storyId).slice(sortIndex).find(survives) ?? scenesIn(after, storyId).at(-1);
    return moveBookmark(scrapbook, { storyId, oldSceneId: id, sceneId: next?.id }, now);
  }, after);
}
