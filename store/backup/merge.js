import { isSameCode } from '../../codes/content';
import { findByName, LIMITS, maxStoredLength, oversizeFields } from '../../text/names';
import { addRecords, byId } from '../lists';
import { COLLECTIONS } from '../records';
import { codesIn, findCategory } from '../selectors';
import { tidy } from '../tidy';

// Version 1.0 could store a longer text than may now be written.
function withinLimits(record) {
  const cut = oversizeFields(record).map((field) => [
    field,
    record[field].slice(0, maxStoredLength(LIMITS[field])),
  ]);
  return { ...record, ...Object.fromEntries(cut) };
}

const missingFrom = (records, others) =>
  others.filter(({ id }) => !byId(records).has(id)).map(withinLimits);

// A category joins the one of the same name here, or else itself if it has been renamed since.
function mergeCodes(scrapbook, backup) {
  const newCodes = missingFrom(scrapbook.codes, backup.codes);
  const categories = [...scrapbook.categories];
  const idsHere = new Map();

  for (const category of backup.categories) {
    const twin =
      findByName(scrapbook.categories, category.name) ?? findCategory(scrapbook, category.id);
    const isNeeded =
      codesIn({ codes: newCodes }, category.id).length > 0 ||
      codesIn(backup, category.id).length === 0;
    if (twin) idsHere.set(category.id, twin.id);
    else if (isNeeded) categories.push(withinLimits(category));
  }

  const filed = newCodes.map((code) => ({
    ...code,
    categoryId: idsHere.get(code.categoryId) ?? code.categoryId,
  }));
  return { ...scrapbook, categories, codes: [...scrapbook.codes, ...filed] };
}

// A new scene goes after the one that it follows in the backup, or first if there is none.
function mergeScenes(scrapbook, backup) {
  const first = [];
  const followers = new Map(scrapbook.scenes.map(({ id }) => [id, []]));
  const openLists = new Map();

  for (const scene of backup.scenes) {
    if (followers.has(scene.id)) openLists.set(scene.storyId, followers.get(scene.id));
    else (openLists.get(scene.storyId) ?? first).push(withinLimits(scene));
  }
  return {
    ...scrapbook,
    scenes: [...first, ...scrapbook.scenes.flatMap((scene) => [scene, ...followers.get(scene.id)])],
  };
}

function mergeBackup(scrapbook, backup) {
  const withStories = addRecords(
    scrapbook,
    'stories',
    missingFrom(scrapbook.stories, backup.stories),
  );
  return tidy(mergeScenes(mergeCodes(withStories, backup), backup));
}

// A note may hold backups of several days, between which a code was replaced.
function withNewestCodes(backups) {
  const newest = new Map();
  for (const code of backups.flatMap(({ codes }) => codes)) {
    if (!(newest.get(code.id)?.updatedAt > code.updatedAt)) newest.set(code.id, code);
  }
  const renewed = ({ id, categoryId }) => ({ ...newest.get(id), categoryId });
  return backups.map((backup) => ({ ...backup, codes: backup.codes.map(renewed) }));
}

// Adds what the scrapbook lacks. It deletes and overwrites nothing.
export function mergeBackups(scrapbook, backups) {
  return withNewestCodes(backups).reduce(mergeBackup, scrapbook);
}

// By collection, how many records were `found` and how many are `new`. `replaced` has the codes
// here that are no longer the ones in the backup.
export function summariseRestore(scrapbook, backups) {
  const merged = mergeBackups(scrapbook, backups);
  const renewed = withNewestCodes(backups);
  const all = (key) => byId(renewed.flatMap((backup) => backup[key]));
  const counts = COLLECTIONS.map((key) => [
    key,
    { found: all(key).size, new: merged[key].length - scrapbook[key].length },
  ]);

  const backedUp = all('codes');
  const replaced = scrapbook.codes.filter(
    (code) => backedUp.has(code.id) && !isSameCode(code, backedUp.get(code.id)),
  );
  return { ...Object.fromEntries(counts), replaced };
}
