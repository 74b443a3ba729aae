import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitOnFullScreen } from './pageLayout';

// How this phone shows a drawing when it has the whole screen. Null if even that is too small.
export function useFullScreenFit(drawing) {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const { scale } = useWindowDimensions();
  return drawing && fitOnFullScreen(drawing, { width, height: height - top - bottom }, scale);
}
