import weakMemoize from '@emotion/weak-memoize';
import CRC32 from 'crc-32';
import { COLLECTIONS, DOCUMENTS } from './records';

export const documentText = weakMemoize(JSON.stringify);

export const stagingKey = (key) => `${key}.staged`;

// The same text always gets the same key, so it is kept once however many launches meet it.
const unreadableKey = ({ key, text }) => `${key}.unreadable.${CRC32.str(text) >>> 0}`;

// Storage has no transaction across keys, so a change to several documents takes three steps:
//   stage   each new document is written under a staging key
//   commit  one write to `appState` lists those keys, and from then on a launch reads them
//   finish  each is written under its own key, and the list is cleared
//
// What storage holds is tracked here and never read again, because after a failed write iOS reads
// back the value that did not reach the disk.
export function createWriter(storage, loaded) {
  let { scrapbook: committed, stored, stagedKeys, losses } = loaded;
  let mayHaveStagedDocuments = true;

  async function keepUnreadableTexts() {
    for (const loss of losses) await storage.putAll(unreadableKey(loss), loss.text);
    losses = [];
  }

  async function put(key, document) {
    // Should this fail, the next save writes the key again rather than trust what it holds.
    stored = { ...stored, [key]: null };
    await storage.putAll(key, documentText(document));
    stored = { ...stored, [key]: document };
  }

  async function stageAndCommit(scrapbook, keys) {
    mayHaveStagedDocuments = true;
    for (const key of keys) await storage.putAll(stagingKey(key), documentText(scrapbook[key]));
    await put('appState', { ...scrapbook.appState, stagedKeys: keys });
    committed = scrapbook;
    stagedKeys = keys;
  }

  async function finish() {
    if (stagedKeys.length === 0) return;
    for (const key of [...stagedKeys, 'appState']) await put(key, committed[key]);
    stagedKeys = [];
  }

  return {
    // Resolves once the scrapbook is committed. After a rejection it is wholly as it was.
    async save(scrapbook) {
      await keepUnreadableTexts();
      await finish();

      const changed = DOCUMENTS.filter((key) => scrapbook[key] !== stored[key]);
      const collections = changed.filter((key) => key !== 'appState');
      if (changed.length === 1) await put(changed[0], scrapbook[changed[0]]);
      if (changed.length > 1) await stageAndCommit(scrapbook, collections);
    },

    async cleanUp() {
      await finish();
      if (mayHaveStagedDocuments) await storage.remove(COLLECTIONS.map(stagingKey));
      mayHaveStagedDocuments = false;
    },
  };
}
