import { setImmediate } from 'node:timers/promises';
import { createScrapbookStore } from '../../store/createScrapbookStore';
import { COLLECTIONS, PARENT_FIELDS } from '../../store/records';
import { createFakeSpareFile, createFakeStorage } from '../fakes/fakeStorage';

// Loading and `commit` also wait for the cleaning up that follows them, unless a write is held up.
export async function openStore(documents, { spareCopy, beforeWrite } = {}) {
  const storage = Object.assign(createFakeStorage(documents), { beforeWrite });
  const spareFile = createFakeSpareFile(spareCopy);
  let lastId = 0;
  const store = createScrapbookStore({ storage, spareFile, newId: () => `new-${(lastId += 1)}` });
  await store.getState().load();
  await setImmediate();
  return {
    storage,
    spareFile,
    commitOnly: store.getState().commit,
    commit: (change, details) => store.getState().commit(change, details).finally(setImmediate),
    status: store.getState().status,
    shown: () => store.getState().scrapbook,
  };
}

export async function shownAfterRestart(storage) {
  return (await openStore(storage.disk)).shown();
}

export function onDisk(storage) {
  return Object.fromEntries([...COLLECTIONS, 'appState'].map((key) => [key, storage.stored(key)]));
}

// Order lives in sortIndex, so a list's own order is left out of comparisons.
export function comparable(scrapbook) {
  const byId = (key) => [key, [...scrapbook[key]].sort((a, b) => a.id.localeCompare(b.id))];
  return { ...scrapbook, ...Object.fromEntries(COLLECTIONS.map(byId)) };
}

export function danglingReferences({ categories, codes, stories, scenes, appState }) {
  const missing = (ids, records) => ids.filter((id) => !records.some((record) => record.id === id));
  const pluck = (records, field) => records.map((record) => record[field]);
  return [
    ...missing(pluck(codes, 'categoryId'), categories),
    ...missing(pluck(scenes, 'codeId'), codes),
    ...missing(pluck(scenes, 'storyId'), stories),
    ...missing(appState.resumeSceneIds ?? [], scenes),
  ];
}

export function misnumberedRecords(scrapbook) {
  return COLLECTIONS.flatMap((key) => {
    const parent = PARENT_FIELDS[key];
    const siblingsOf = (record) =>
      scrapbook[key].filter((other) => other[parent] === record[parent]);
    return scrapbook[key].filter(
      (record) => siblingsOf(record).indexOf(record) !== record.sortIndex,
    );
  });
}
