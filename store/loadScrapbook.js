import { readDocuments } from './readDocuments';
import { COLLECTIONS, DOCUMENTS } from './records';
import { recover } from './recover';
import { tidy } from './tidy';
import { createWriter } from './writer';

// Resolves to the scrapbook, and the writer through which it is saved from then on.
export async function loadScrapbook({ storage, spareCopy, failedKeys }) {
  const found = await readDocuments(storage, failedKeys);
  const stored = { appState: found.appState };
  for (const key of COLLECTIONS) {
    if (found.collections[key].isWhole) stored[key] = found.collections[key].records;
  }

  const spare = DOCUMENTS.every((key) => stored[key]) ? null : await spareCopy.read();
  if (failedKeys.size > 0 && !spare) throw new Error('A document is unreadable and has no copy');

  const { scrapbook, losses } = recover(found, spare);
  const isFirstLaunch = !spare && losses.length === 0 && !DOCUMENTS.some((key) => stored[key]);
  const writer = createWriter(storage, { scrapbook, stored, losses, stagedKeys: found.stagedKeys });
  return { scrapbook: tidy(scrapbook), writer, isFirstLaunch };
}
