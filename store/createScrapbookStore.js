import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { dropExpiredBookmarks, followDeletedScenes } from './bookmarks';
import { checkChange } from './checkChange';
import { NewerDataError } from './errors';
import { loadScrapbook } from './loadScrapbook';
import { createSpareCopy } from './spareCopy';
import { tidy } from './tidy';

const logFailure = (task, error) => console.warn(`${task} failed: ${error.message}`);

// `status` is 'loading', 'ready', 'unreadable' or 'newer'. There is a scrapbook only when ready.
export function createScrapbookStore({ storage, spareFile, newId }) {
  const inTurn = pLimit(1);
  const spareCopy = createSpareCopy(spareFile);
  const failedKeys = new Set();
  let writer = null;

  return createStore((set, get) => {
    // No screen waits for this, and whatever fails here is tried again after the next change.
    async function cleanUp() {
      await spareCopy.refresh(get().scrapbook).catch((error) => logFailure('Copying', error));
      await writer.cleanUp().catch((error) => logFailure('Cleaning up', error));
    }

    async function storeRepairs() {
      await writer.save(get().scrapbook).catch((error) => logFailure('Repairing', error));
      await cleanUp();
    }

    async function load() {
      if (get().status === 'ready') return;
      try {
        const loaded = await loadScrapbook({ storage, spareCopy, failedKeys });
        writer = loaded.writer;
        set({ status: 'ready', scrapbook: loaded.scrapbook });
        if (!loaded.isFirstLaunch) inTurn(storeRepairs);
      } catch (error) {
        logFailure('Loading', error);
        set({ status: error instanceof NewerDataError ? 'newer' : 'unreadable' });
      }
    }

    async function commit(change, details) {
      const before = dropExpiredBookmarks(get().scrapbook);
      try {
        const now = new Date().toISOString();
        const changed = tidy(change(before, details, { newId, now }));
        const after = followDeletedScenes(before, changed, now);
        checkChange(before, after);
        await writer.save(after);
        set({ scrapbook: after });
      } catch (error) {
        logFailure('Saving', error);
        throw error;
      } finally {
        inTurn(cleanUp);
      }
    }

    return {
      status: 'loading',
      scrapbook: null,
      load: () => inTurn(load),
      // Applies one of the functions in `changes/`. It shows once written, and rejects otherwise.
      commit: (change, details) => inTurn(commit, change, details),
    };
  });
}
