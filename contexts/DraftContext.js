import { createContext, use, useEffect, useState } from 'react';
import { createStore } from 'zustand';

const DraftContext = createContext(null);

// Holds codes on their way to the Save or Review screen. A route parameter would alter a payload,
// because the router decodes parameters twice.
export function DraftProvider({ children }) {
  const [store] = useState(() => createStore(() => ({ draft: null })));
  return <DraftContext value={store}>{children}</DraftContext>;
}

export function useLeaveDraft() {
  const store = use(DraftContext);
  return (draft) => store.setState({ draft });
}

// A draft serves one screen, so that a later link to that route finds nothing.
export function useTakeDraft() {
  const store = use(DraftContext);
  const [draft] = useState(() => store.getState().draft);
  useEffect(() => store.setState({ draft: null }), [store]);
  return draft;
}
