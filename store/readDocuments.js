import { parseCollection, parseJson, readAppState } from './parseDocuments';
import { COLLECTIONS } from './records';
import { stagingKey } from './writer';

// `failedKeys` lasts for as long as the app runs. A key's first failure stops the load, so that
// Retry can still find the document. After that it counts as missing: iOS forgets the key anyway.
async function readText(storage, key, failedKeys) {
  try {
    const text = await storage.getAll(key);
    if (text !== null) failedKeys.delete(key);
    return text;
  } catch (error) {
    if (failedKeys.has(key)) return null;
    failedKeys.add(key);
    throw error;
  }
}

// What storage holds, counting a change that was committed but cut off before it was finished.
export async function readDocuments(storage, failedKeys) {
  const read = (key) => readText(storage, key, failedKeys);

  // The version comes first: newer data is not ours to judge.
  const storedAppState = readAppState(parseJson(await read('appState')));
  const { stagedKeys = [], ...appState } = storedAppState ?? {};

  const collections = {};
  for (const key of COLLECTIONS) {
    const staged = stagedKeys.includes(key) ? await read(stagingKey(key)) : null;
    collections[key] = parseCollection(key, staged ?? (await read(key)));
  }
  return { appState: storedAppState && appState, collections, stagedKeys };
}
