import { createContext } from 'react';

// A field hands its view to the scrolling form around it when it gains the focus, and null when
// it loses it.
export const RevealFieldContext = createContext(() => {});
