import { useState } from 'react';
import { createStore, useStore } from 'zustand';

// A form's one save. `run(write)` calls `write`, which resolves to whether it worked. Only a
// failure makes the form editable again.
export function useSaving() {
  const [store] = useState(() => createStore(() => ({ stage: 'editing' })));
  const { stage } = useStore(store);

  async function run(write) {
    // The store knows of a second submit before the form has rendered the first.
    if (store.getState().stage !== 'editing') return false;

    store.setState({ stage: 'saving' });
    const isSaved = await write();
    store.setState({ stage: isSaved ? 'saved' : 'editing' });
    return isSaved;
  }

  return { isSaving: stage === 'saving', isSaved: stage === 'saved', run };
}
