import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createScrapbookStore } from '../store/createScrapbookStore';
import { useDevice } from './DeviceContext';

const ScrapbookContext = createContext(null);

export function ScrapbookProvider({ children }) {
  const device = useDevice();
  const [store] = useState(() => createScrapbookStore(device));

  useEffect(() => {
    store.getState().load();
  }, [store]);

  return <ScrapbookContext value={store}>{children}</ScrapbookContext>;
}

export function useScrapbookStore(selector) {
  return useStore(use(ScrapbookContext), selector);
}

// For example `useScrapbook(codesIn, categoryId)`.
export function useScrapbook(selector, argument) {
  return useScrapbookStore((state) => selector(state.scrapbook, argument));
}
