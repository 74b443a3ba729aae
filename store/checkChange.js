import { utf8Bytes } from '../text/characters';
import { oversizeFields } from '../text/names';
import { DocumentFullError } from './errors';
import { byId } from './lists';
import { COLLECTIONS, invalidFields } from './records';
import { documentText } from './writer';

// Android writes a value of over 2 MB, and then cannot read it.
const MAX_DOCUMENT_BYTES = 1_900_000;

function checkRecord(key, record, earlier) {
  if (record === earlier) return;
  // Only what the change wrote counts, so a name that was stored too long blocks nothing.
  const oversize = oversizeFields(record).filter((field) => record[field] !== earlier?.[field]);
  const fields = [...invalidFields(key, record), ...oversize];
  if (fields.length > 0) throw new Error(`Invalid ${fields.join(', ')} in ${key}`);
}

function checkSize(key, before, after) {
  const bytesOf = (records) => utf8Bytes(documentText(records)).length;
  const size = bytesOf(after);
  if (size > MAX_DOCUMENT_BYTES && size > bytesOf(before)) throw new DocumentFullError(key);
}

// Throws rather than let something be written that a later launch could not read.
export function checkChange(before, after) {
  const changed = COLLECTIONS.filter((key) => after[key] !== before[key]);
  // Deleting is how the owner makes room, so it is never refused for size.
  const deletes = changed.some((key) => before[key].some(({ id }) => !byId(after[key]).has(id)));

  checkRecord('appState', after.appState, before.appState);
  for (const key of changed) {
    const earlier = byId(before[key]);
    for (const record of after[key]) checkRecord(key, record, earlier.get(record.id));
    if (!deletes) checkSize(key, before[key], after[key]);
  }
}
