import { toOneLine } from '../../text/names';
import { addRecords, removeRecord, updateRecord } from '../lists';

export function addStory(scrapbook, { id, name }, { now }) {
  return addRecords(scrapbook, 'stories', [{ id, name: toOneLine(name), createdAt: now }]);
}

export function renameStory(scrapbook, { id, name }) {
  return updateRecord(scrapbook, 'stories', id, { name: toOneLine(name) });
}

export function deleteStory(scrapbook, { id }) {
  return removeRecord(scrapbook, 'stories', id);
}
