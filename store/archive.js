import { utf8Bytes } from '../codes/text';
import { DocumentFullError } from './errors';
import { planWrites, removesRecords } from './planWrites';
import { readDocuments } from './readDocuments';
import { setAside } from './setAside';
import { isOrphanScene } from './tidy';

// Android writes a value of over 2 MB, and then cannot read it.
const MAX_DOCUMENT_BYTES = 1_900_000;

function refuseOvergrowth({ key, text, previous }) {
  const size = utf8Bytes(text).length;
  if (size > MAX_DOCUMENT_BYTES && size > utf8Bytes(JSON.stringify(previous)).length) {
    throw new DocumentFullError(key);
  }
}

// The scrapbook as it is on disk. It is read once and then tracked, because after a failed write
// iOS reads back the value that never reached the disk.
export async function openArchive(storage) {
  const { documents, unreadable, hasVersion } = await readDocuments(storage);
  let stored = documents;
  let needsVersion = !hasVersion;

  // These scenes are hidden, so the next write would erase their notes.
  const orphans = stored.scenes.filter((scene) => isOrphanScene(stored, scene));
  unreadable.scenes.push(...orphans.map((scene) => JSON.stringify(scene)));

  async function write({ key, value, text = JSON.stringify(value) }) {
    await setAside(storage, key, unreadable[key]);
    unreadable[key] = [];
    await storage.putAll(key, text);
    stored = { ...stored, [key]: value };
  }

  async function writeAllOrPutBack(writes) {
    const undo = [];
    try {
      for (const { previous, ...next } of writes) {
        await write(next);
        undo.unshift({ key: next.key, value: previous });
      }
    } catch (error) {
      // If one of these fails too it stops the rest, at a state that the plan passed through.
      for (const step of undo) await write(step);
      throw error;
    }
  }

  return {
    stored: () => stored,

    async save(scrapbook) {
      const writes = planWrites(stored, scrapbook).map((step) => ({
        ...step,
        text: JSON.stringify(step.value),
      }));
      if (!removesRecords(stored, scrapbook)) writes.forEach(refuseOvergrowth);

      if (needsVersion) await write({ key: 'appState', value: stored.appState });
      needsVersion = false;
      await writeAllOrPutBack(writes);
    },
  };
}
