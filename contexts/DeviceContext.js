import { createContext, use } from 'react';

// Holds the parts that `services/index.js` lists. Each entry point hands in its own.
export const DeviceContext = createContext(null);

export function useDevice() {
  return use(DeviceContext);
}
