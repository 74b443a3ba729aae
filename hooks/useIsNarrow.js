import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const NARROW = 360;

// Whether a small screen or large text leaves a crowded row no room for extras.
export function useIsNarrow() {
  return useWindowDimensions().width / useFontScale() < NARROW;
}
