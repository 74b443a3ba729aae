import { toOneLine } from '../../text/names';
import { addRecords, removeRecord, updateRecord } from '../lists';
import { scenesIn } from '../selectors';

export function addStory(scrapbook, { id, name }, { now }) {
  return addRecords(scrapbook, 'stories', [{ id, name: toOneLine(name), createdAt: now }]);
}

// `copy` has the new story's id and name.
export function duplicateStory(scrapbook, { id, copy }, stamp) {
  const scenes = scenesIn(scrapbook, id).map((scene) => ({
    ...scene,
    id: stamp.newId(),
    storyId: copy.id,
  }));
  return addRecords(addStory(scrapbook, copy, stamp), 'scenes', scenes);
}

export function renameStory(scrapbook, { id, name }) {
  return updateRecord(scrapbook, 'stories', id, { name: toOneLine(name) });
}

export function deleteStory(scrapbook, { id }) {
  return removeRecord(scrapbook, 'stories', id);
}
