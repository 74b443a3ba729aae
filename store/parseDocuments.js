import { NewerDataError } from './errors';
import { inOrder } from './lists';
import { mendRecord, SCHEMA_VERSION } from './records';

// The parser's error quotes the text, which may hold a password, so it goes no further.
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

// Null when it is missing or unreadable.
export function readAppState(value) {
  if (value?.schemaVersion > SCHEMA_VERSION) throw new NewerDataError();
  return mendRecord('appState', value);
}

// A list's usable records in their order, and the text of each that is not.
export function readRecords(key, values) {
  const usable = new Map();
  const unreadable = [];
  for (const value of values) {
    const record = mendRecord(key, value);
    if (record && !usable.has(record.id)) usable.set(record.id, record);
    else unreadable.push(JSON.stringify(value));
  }
  return { records: inOrder([...usable.values()]), unreadable };
}

export function parseCollection(key, text) {
  if (text === null) return { records: [], unreadable: [], isWhole: false };

  const values = parseJson(text);
  const { records, unreadable } = Array.isArray(values)
    ? readRecords(key, values)
    : { records: [], unreadable: [text] };
  if (unreadable.length > 0) {
    console.warn(`Skipped ${unreadable.length} unreadable item(s) in ${key}`);
  }
  return { records, unreadable, isWhole: unreadable.length === 0 };
}
