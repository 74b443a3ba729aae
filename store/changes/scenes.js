import { addRecords, insertRecord, removeRecord, updateRecord } from '../lists';
import { findCode, findStory } from '../selectors';
import { bookmarkScene } from './appState';
import { addStory } from './stories';

// The `story` is created if it is new.
export function addScenes(scrapbook, { story, codeIds }, stamp) {
  const withStory = findStory(scrapbook, story.id) ? scrapbook : addStory(scrapbook, story, stamp);
  const scenes = codeIds.map((codeId) => ({
    id: stamp.newId(),
    storyId: story.id,
    codeId,
    note: '',
  }));
  return addRecords(withStory, 'scenes', scenes);
}

export function changeSceneCode(scrapbook, { id, codeId }) {
  return findCode(scrapbook, codeId)
    ? updateRecord(scrapbook, 'scenes', id, { codeId })
    : scrapbook;
}

export function writeNote(scrapbook, { id, note }) {
  return updateRecord(scrapbook, 'scenes', id, { note: note.trim() });
}

export function deleteScene(scrapbook, { id }) {
  return removeRecord(scrapbook, 'scenes', id);
}

export function restoreScene(scrapbook, { scene, wasBookmarked }, stamp) {
  const restored = insertRecord(scrapbook, 'scenes', scene, scene.sortIndex);
  return wasBookmarked ? bookmarkScene(restored, scene, stamp) : restored;
}
