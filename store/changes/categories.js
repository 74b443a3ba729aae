import { findByName, toOneLine } from '../../text/names';
import { addRecords, byId, keep, removeRecord, updateRecord } from '../lists';
import { codesIn, findCategory } from '../selectors';

export function addCategory(scrapbook, { id, name }, { newId, now }) {
  if (findByName(scrapbook.categories, name)) return scrapbook;
  const category = { id: id ?? newId(), name: toOneLine(name), createdAt: now };
  return addRecords(scrapbook, 'categories', [category]);
}

export function renameCategory(scrapbook, { id, name }) {
  return updateRecord(scrapbook, 'categories', id, { name: toOneLine(name) });
}

// `look` has a `color`, an `icon` or both.
export function restyleCategory(scrapbook, { id, ...look }) {
  return updateRecord(scrapbook, 'categories', id, look);
}

// Puts codes, new or not, at the end of a category. `category` is a saved one, or else it is
// created unless its name exists.
export function fileCodes(scrapbook, { codes, category }, stamp) {
  const chosen = findCategory(scrapbook, category.id);
  const next = chosen ? scrapbook : addCategory(scrapbook, category, stamp);
  const target = chosen ?? findByName(next.categories, category.name);

  const others = next.codes.filter((code) => !byId(codes).has(code.id));
  const filed = codes.map((code) => ({ ...code, categoryId: target.id, updatedAt: stamp.now }));
  return { ...next, codes: [...others, ...filed] };
}

export function deleteCategoryAndCodes(scrapbook, { id }) {
  const codes = keep(scrapbook.codes, (code) => code.categoryId !== id);
  return removeRecord({ ...scrapbook, codes }, 'categories', id);
}

export function deleteCategoryMovingCodes(scrapbook, { id, category }, stamp) {
  const codes = codesIn(scrapbook, id);
  return fileCodes(removeRecord(scrapbook, 'categories', id), { codes, category }, stamp);
}
