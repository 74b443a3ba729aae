import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { checkRedraw } from '../../codes/checkRedraw';
import { useQuietChange } from '../../hooks/useChange';
import { useReader } from '../../hooks/useReader';
import { recordChecks } from '../../store/changes/codes';

const LONGEST_WAIT_MS = 2000;

// Checks the redraws of new `codes`, which have their ids, one after another. `checked` has those
// that are done, with their results.
export function useRedrawChecks(codes) {
  const reader = useReader();
  const remember = useQuietChange();
  const [store] = useState(() =>
    createStore(() => ({ checked: [], allDone: null, isSaved: false })),
  );

  useEffect(() => {
    let hasLeft = false;
    async function checkInTurn() {
      for (const code of codes) {
        if (hasLeft && !store.getState().isSaved) return;
        const result = await checkRedraw(code, reader);
        store.setState(({ checked }) => ({ checked: [...checked, { ...code, ...result }] }));
      }
    }

    const allDone = checkInTurn().catch((error) => {
      console.warn(`Checking a redraw failed: ${error.message}`);
      store.setState(({ checked }) => ({ checked: [...checked, ...codes.slice(checked.length)] }));
    });
    store.setState({ allDone });
    return () => {
      hasLeft = true;
    };
  }, [codes, reader, store]);

  // Hands `write` the codes with the results that come in time. Later ones are stored as they come.
  async function saveChecked(write) {
    const { allDone } = store.getState();
    await pTimeout(allDone, { milliseconds: LONGEST_WAIT_MS, message: false });

    const { checked } = store.getState();
    const isSaved = await write([...checked, ...codes.slice(checked.length)]);
    store.setState({ isSaved });
    if (isSaved && checked.length < codes.length) {
      allDone.then(() => remember(recordChecks, { codes: store.getState().checked }));
    }
    return isSaved;
  }

  return { checked: useStore(store, (state) => state.checked), saveChecked };
}
