import { createContext, use, useState } from 'react';
import { createStore, useStore } from 'zustand';

// Tells thumbnails whether their row is on screen. It is a store, so that scrolling re-renders
// only the thumbnails that come or go.
export const VisibleRowsContext = createContext(null);

function createVisibleRows() {
  const store = createStore(() => ({ ids: [] }));
  const onViewableItemsChanged = ({ viewableItems }) =>
    store.setState({ ids: viewableItems.map(({ item }) => item.id) });
  return { store, onViewableItemsChanged };
}

export function useVisibleRows() {
  const [visibleRows] = useState(createVisibleRows);
  return visibleRows;
}

export function useIsRowVisible(id) {
  return useStore(use(VisibleRowsContext).store, ({ ids }) => ids.includes(id));
}
