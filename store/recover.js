import { byId, inOrder, updateAppState } from './lists';
import { COLLECTIONS, FIRST_APP_STATE } from './records';
import { isOrphanScene } from './tidy';

const RECORD_ID = /"id":"([^"]+)"/g;

function countLostRecords(text, restored, hasSpare) {
  const ids = Array.from(text.matchAll(RECORD_ID), ([, id]) => id);
  if (ids.length === 0) return hasSpare ? 0 : 1;
  return ids.filter((id) => !byId(restored).has(id)).length;
}

// Fills the gaps in what was read from the `spare` copy, if there is one, and notes in the app's
// state what the owner should be told. `losses` holds the text of what could not be restored.
export function recover({ appState, collections }, spare) {
  const scrapbook = { appState: appState ?? spare?.appState ?? FIRST_APP_STATE };
  const losses = [];
  const report = {};

  for (const key of COLLECTIONS) {
    const { records, unreadable, isWhole } = collections[key];
    const spareRecords = isWhole || !spare ? [] : spare[key];
    const restored = spareRecords.filter(({ id }) => !byId(records).has(id));
    scrapbook[key] = restored.length > 0 ? inOrder([...records, ...restored]) : records;
    if (restored.length > 0) report.wasRestored = true;

    for (const text of unreadable) {
      const count = countLostRecords(text, restored, Boolean(spare));
      if (count > 0) losses.push({ key, text, count });
    }
  }

  // These scenes cannot be shown, so the next write would erase their notes.
  const orphans = scrapbook.scenes.filter((scene) => isOrphanScene(scrapbook, scene));
  if (orphans.length > 0) {
    losses.push({ key: 'scenes', text: JSON.stringify(orphans), count: orphans.length });
  }

  if (losses.length > 0) {
    const earlier = scrapbook.appState.unreadableCount ?? 0;
    report.unreadableCount = losses.reduce((total, { count }) => total + count, earlier);
  }
  const hasReport = Object.keys(report).length > 0;
  return { scrapbook: hasReport ? updateAppState(scrapbook, report) : scrapbook, losses };
}
