import { use, useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_MS } from '../../constants/motion';
import { ClosingContext } from '../../contexts/OverlayContext';

// Runs from 0 to 1 on mounting, and back when the sheet or dialog around it closes. Reanimated
// skips the motion under Reduce Motion.
export function usePresence() {
  const isClosing = use(ClosingContext);
  const presence = useSharedValue(0);

  useEffect(() => {
    presence.set(withTiming(isClosing ? 0 : 1, { duration: MOTION_MS }));
  }, [presence, isClosing]);

  return presence;
}
