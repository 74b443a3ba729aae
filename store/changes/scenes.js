import { addRecords, placeRecord, removeRecord, updateRecord } from '../lists';

export function addScenes(scrapbook, { storyId, codeIds }, { newId }) {
  const scenes = codeIds.map((codeId) => ({ id: newId(), storyId, codeId, note: '' }));
  return addRecords(scrapbook, 'scenes', scenes);
}

export function writeNote(scrapbook, { id, note }) {
  return updateRecord(scrapbook, 'scenes', id, { note: note.trim() });
}

export function deleteScene(scrapbook, { id }) {
  return removeRecord(scrapbook, 'scenes', id);
}

export function restoreScene(scrapbook, { scene }) {
  return placeRecord(scrapbook, 'scenes', scene, scene.sortIndex);
}
