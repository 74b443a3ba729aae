import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT } from '../constants/colors';

// Provided only where a part of the app ignores the system's theme.
export const PaletteContext = createContext(null);

export function useColors() {
  const scheme = useColorScheme();
  return use(PaletteContext) ?? (scheme === 'dark' ? DARK : LIGHT);
}

export function useInverseColors() {
  return useColors().isDark ? LIGHT : DARK;
}
