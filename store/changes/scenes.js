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

function restoreScene(scrapbook, { id, storyId, codeId, note, sortIndex }) {
  return placeRecord(scrapbook, 'scenes', { id, storyId, codeId, note }, sortIndex);
}

// `scenes` are in the order they were deleted, so the last goes back first.
export function restoreScenes(scrapbook, { scenes }) {
  return scenes.reduceRight(restoreScene, scrapbook);
}
