import { TEXT } from '../locales/en';
import { findByName } from '../text/names';
import { byId, keep } from './lists';
import { COLLECTIONS, PARENT_FIELDS } from './records';

const RECOVERED = TEXT.recovery.category;

function recoverStrayCodes(scrapbook) {
  const { categories, codes } = scrapbook;
  const known = byId(categories);
  const strays = codes.filter((code) => !known.has(code.categoryId));
  if (strays.length === 0) return scrapbook;

  const existing = findByName(categories, RECOVERED);
  const [{ categoryId, createdAt }] = strays;
  const shelter = existing ?? { id: categoryId, name: RECOVERED, createdAt };
  return {
    ...scrapbook,
    categories: existing ? categories : [...categories, shelter],
    codes: [
      ...codes.filter((code) => known.has(code.categoryId)),
      ...strays.map((code) => ({ ...code, categoryId: shelter.id })),
    ],
  };
}

export function isOrphanScene({ codes, stories }, scene) {
  return !byId(codes).has(scene.codeId) || !byId(stories).has(scene.storyId);
}

function dropOrphanScenes(scrapbook) {
  const scenes = keep(scrapbook.scenes, (scene) => !isOrphanScene(scrapbook, scene));
  return { ...scrapbook, scenes };
}

function renumber(records, parentField) {
  const counts = new Map();
  const numbered = records.map((record) => {
    const parent = parentField && record[parentField];
    const sortIndex = counts.get(parent) ?? 0;
    counts.set(parent, sortIndex + 1);
    return record.sortIndex === sortIndex ? record : { ...record, sortIndex };
  });
  return numbered.every((record, index) => record === records[index]) ? records : numbered;
}

// Runs after every load and change: no reference dangles, and each sortIndex is the record's
// index in its list. So a change only has to add, remove or move records.
export function tidy(scrapbook) {
  const tidied = dropOrphanScenes(recoverStrayCodes(scrapbook));
  for (const key of COLLECTIONS) tidied[key] = renumber(tidied[key], PARENT_FIELDS[key]);
  return tidied;
}
