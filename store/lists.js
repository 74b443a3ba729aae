import weakMemoize from '@emotion/weak-memoize';
import { PARENT_FIELDS } from './records';

export const byId = weakMemoize((records) => new Map(records.map((record) => [record.id, record])));

// Like filter, but a list that loses nothing stays the same list, and so is not written again.
export function keep(records, isWanted) {
  const kept = records.filter(isWanted);
  return kept.length === records.length ? records : kept;
}

export function inOrder(records) {
  return [...records].sort((a, b) => a.sortIndex - b.sortIndex);
}

export function updateAppState(scrapbook, fields) {
  return { ...scrapbook, appState: { ...scrapbook.appState, ...fields } };
}

export function addRecords(scrapbook, key, records) {
  return { ...scrapbook, [key]: [...scrapbook[key], ...records] };
}

export function updateRecord(scrapbook, key, id, fields) {
  const update = (record) => (record.id === id ? { ...record, ...fields } : record);
  return { ...scrapbook, [key]: scrapbook[key].map(update) };
}

export function removeRecord(scrapbook, key, id) {
  return { ...scrapbook, [key]: keep(scrapbook[key], (record) => record.id !== id) };
}

// Puts a record, new or not, at an index among those that share its parent.
export function insertRecord(scrapbook, key, record, index) {
  const parent = PARENT_FIELDS[key];
  const records = scrapbook[key].filter((other) => other.id !== record.id);
  const siblings = records.filter((other) => !parent || other[parent] === record[parent]);
  const follower = siblings[index];
  records.splice(follower ? records.indexOf(follower) : records.length, 0, record);
  return { ...scrapbook, [key]: records };
}
