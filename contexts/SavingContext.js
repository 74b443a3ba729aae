import { createContext } from 'react';

// True inside a form whose save is being written. Its controls and fields wait for that.
export const SavingContext = createContext(false);
