import { isSameCode } from '../../codes/content';
import { toOneLine } from '../../text/names';
import { byId, keep, updateRecord } from '../lists';
import { findCode } from '../selectors';
import { fileCodes } from './categories';
import { addScenes } from './scenes';

// Everything that describes the code itself, as against how it is filed.
function symbolFields({ format, payload, original, check, hint, source }) {
  return { format, payload, original, check, hint, source };
}

// Each code has its `id` and `title`. `category` is as for `fileCodes`. With a `story`, which is
// created if it is new, they also become its next scenes, after any `pickedIds`.
export function addCodes(scrapbook, { codes, category, story, pickedIds = [] }, stamp) {
  const records = codes.map((code) => ({
    id: code.id,
    title: toOneLine(code.title),
    ...symbolFields(code),
    createdAt: stamp.now,
  }));
  const filed = fileCodes(scrapbook, { codes: records, category }, stamp);
  if (!story) return filed;

  const codeIds = [...pickedIds, ...codes.map(({ id }) => id)];
  return addScenes(filed, { story, codeIds }, stamp);
}

// For checks that finished after their codes were saved. One may have been replaced since.
export function recordChecks(scrapbook, { codes }) {
  function withCheck(saved) {
    const checked = byId(codes).get(saved.id);
    return isSameCode(saved, checked)
      ? { ...saved, check: checked.check, hint: checked.hint }
      : saved;
  }
  return { ...scrapbook, codes: scrapbook.codes.map(withCheck) };
}

function updateCode(scrapbook, id, fields, { now }) {
  return updateRecord(scrapbook, 'codes', id, { ...fields, updatedAt: now });
}

export function replaceCode(scrapbook, code, stamp) {
  return updateCode(scrapbook, code.id, symbolFields(code), stamp);
}

export function renameCode(scrapbook, { id, title }, stamp) {
  return updateCode(scrapbook, id, { title: toOneLine(title) }, stamp);
}

export function pinCode(scrapbook, { id, pinned }, stamp) {
  return updateCode(scrapbook, id, { pinned }, stamp);
}

export function writeCodeNote(scrapbook, { id, note }, stamp) {
  return updateCode(scrapbook, id, { note: note.trim() }, stamp);
}

export function colorCode(scrapbook, { id, color }, stamp) {
  return updateCode(scrapbook, id, { color }, stamp);
}

export function moveCodes(scrapbook, { ids, category }, stamp) {
  const codes = ids.map((id) => findCode(scrapbook, id)).filter(Boolean);
  return fileCodes(scrapbook, { codes, category }, stamp);
}

export function deleteCodes(scrapbook, { ids }) {
  const doomed = new Set(ids);
  return { ...scrapbook, codes: keep(scrapbook.codes, ({ id }) => !doomed.has(id)) };
}
