import { toOneLine } from '../../text/names';
import { removeRecord, updateRecord } from '../lists';
import { findCode } from '../selectors';
import { fileCodes } from './categories';

export function addCode(scrapbook, { id, title, payload, format, source, category }, stamp) {
  const code = { id, title: toOneLine(title), payload, format, source, createdAt: stamp.now };
  return fileCodes(scrapbook, { codes: [code], category }, stamp);
}

export function moveCode(scrapbook, { id, category }, stamp) {
  const code = findCode(scrapbook, id);
  return code ? fileCodes(scrapbook, { codes: [code], category }, stamp) : scrapbook;
}

export function renameCode(scrapbook, { id, title }, { now }) {
  return updateRecord(scrapbook, 'codes', id, { title: toOneLine(title), updatedAt: now });
}

export function pinCode(scrapbook, { id, pinned }, { now }) {
  return updateRecord(scrapbook, 'codes', id, { pinned, updatedAt: now });
}

export function deleteCode(scrapbook, { id }) {
  return removeRecord(scrapbook, 'codes', id);
}
