import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const NARROW = 360;

// Whether a row that has buttons on both sides has no room for a thumbnail as well.
export function useIsNarrow() {
  return useWindowDimensions().width / useFontScale() < NARROW;
}
