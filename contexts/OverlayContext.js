import { createContext } from 'react';

// True inside a sheet or dialog that is on its way out.
export const ClosingContext = createContext(false);
