import { NewerDataError } from './errors';
import { COLLECTIONS, FIRST_APP_STATE, isValidRecord, SCHEMA_VERSION } from './records';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function parseAppState(text) {
  const appState = parseJson(text);
  if (appState?.schemaVersion > SCHEMA_VERSION) throw new NewerDataError();
  if (isValidRecord('appState', appState)) return { value: appState, unreadable: [] };
  return { value: FIRST_APP_STATE, unreadable: text === null ? [] : [text] };
}

function parseCollection(key, text) {
  const records = parseJson(text ?? '[]');
  if (!Array.isArray(records)) return { value: [], unreadable: [text] };

  const valid = new Map();
  const unreadable = [];
  for (const record of records) {
    if (isValidRecord(key, record) && !valid.has(record.id)) valid.set(record.id, record);
    else unreadable.push(JSON.stringify(record));
  }
  return { value: [...valid.values()].sort((a, b) => a.sortIndex - b.sortIndex), unreadable };
}

// By key: the valid contents of each document, and the texts that had to be skipped.
export async function readDocuments(storage) {
  const documents = {};
  const unreadable = {};
  let hasVersion = false;

  // The version comes first: newer data is not ours to judge.
  for (const key of ['appState', ...COLLECTIONS]) {
    const text = await storage.getAll(key);
    const parsed = key === 'appState' ? parseAppState(text) : parseCollection(key, text);
    documents[key] = parsed.value;
    unreadable[key] = parsed.unreadable;
    if (key === 'appState') hasVersion = text !== null;
    // The text itself stays out of the log, since it may hold a password.
    if (parsed.unreadable.length > 0) {
      console.warn(`Skipped ${parsed.unreadable.length} unreadable item(s) in ${key}`);
    }
  }
  return { documents, unreadable, hasVersion };
}
