import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { openArchive } from './archive';
import { NewerDataError } from './errors';
import { tidy } from './tidy';

// `status` is 'loading', 'ready', 'unreadable' or 'newer'. There is a scrapbook only when ready.
export function createScrapbookStore({ storage, newId }) {
  const inTurn = pLimit(1);
  let archive = null;

  return createStore((set, get) => {
    async function load() {
      try {
        archive = await openArchive(storage);
        set({ status: 'ready', scrapbook: tidy(archive.stored()) });
      } catch (error) {
        set({ status: error instanceof NewerDataError ? 'newer' : 'unreadable' });
      }
    }

    async function commit(change, details) {
      const stamp = { newId, now: new Date().toISOString() };
      const scrapbook = tidy(change(get().scrapbook, details, stamp));
      try {
        await archive.save(scrapbook);
      } catch (error) {
        set({ scrapbook: tidy(archive.stored()) });
        throw error;
      }
      set({ scrapbook });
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
