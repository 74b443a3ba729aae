import { createContext, use, useState } from 'react';
import { createStore } from 'zustand';

const DraftContext = createContext(null);

// Holds a code on its way to the Save screen. A route parameter would alter the payload, because
// the router decodes parameters twice.
export function DraftProvider({ children }) {
  const [store] = useState(() => createStore(() => ({ draft: null })));
  return <DraftContext value={store}>{children}</DraftContext>;
}

export function useDraftStore() {
  return use(DraftContext);
}
