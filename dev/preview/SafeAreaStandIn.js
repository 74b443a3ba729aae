import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

// These three match preview.css.
const FRAME = { width: 390, height: 844 };
const WIDEST_FULL_WINDOW = 780;
const SHORTEST_WITH_NOTCH = 740;

const NOTCH_AND_HOME_BAR = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR = { top: 20, bottom: 0, left: 0, right: 0 };

// A tall phone has a notch and a home bar, and a short one only a status bar.
export function SafeAreaStandIn({ children }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(
    () =>
      width > WIDEST_FULL_WINDOW
        ? { x: 0, y: 0, width: FRAME.width, height: Math.min(FRAME.height, height) }
        : { x: 0, y: 0, width, height },
    [width, height],
  );

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext
        value={height >= SHORTEST_WITH_NOTCH ? NOTCH_AND_HOME_BAR : STATUS_BAR}
      >
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
