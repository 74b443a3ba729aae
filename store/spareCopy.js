import { parseJson, readAppState, readRecords } from './parseDocuments';
import { COLLECTIONS, DOCUMENTS } from './records';
import { documentText } from './writer';

// A second copy of the scrapbook, in a file of its own, for when storage loses the first.
export function createSpareCopy(file) {
  let copied = {};

  return {
    // Null when there is no usable copy.
    async read() {
      const copy = parseJson(await file.read());
      const appState = readAppState(copy?.appState);
      if (!appState || !COLLECTIONS.every((key) => Array.isArray(copy[key]))) return null;

      const collections = COLLECTIONS.map((key) => [key, readRecords(key, copy[key]).records]);
      return { appState, ...Object.fromEntries(collections) };
    },

    // A change to the app's state alone, which every swipe makes, is not worth a new copy.
    async refresh(scrapbook) {
      if (COLLECTIONS.every((key) => scrapbook[key] === copied[key])) return;
      // The writer has made most of these texts already.
      const members = DOCUMENTS.map((key) => `"${key}":${documentText(scrapbook[key])}`);
      await file.write(`{${members.join()}}`);
      copied = scrapbook;
    },
  };
}
