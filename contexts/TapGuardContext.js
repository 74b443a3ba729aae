import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 450;
const FINGER_DRIFT = 32;

// The second tap of a double tap lands on whatever the first one put under the finger. So a tap
// is dropped if it follows another, quickly and on the same spot.
function createTapFilter() {
  let last = null;

  // It goes by the time of the touch itself, which a busy app may hear of much later.
  return function acceptsTap({ timeStamp, nativeEvent }, { repeats } = {}) {
    const tap = { at: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY, repeats };
    const isSecondTap =
      last &&
      tap.at - last.at < DOUBLE_TAP_MS &&
      Math.hypot(tap.x - last.x, tap.y - last.y) < FINGER_DRIFT;
    if (isSecondTap && !(repeats && last.repeats)) return false;

    last = tap;
    return true;
  };
}

// The default serves the error screen, which has no providers.
const TapGuardContext = createContext({ acceptsTap: () => true });

export function TapGuardProvider({ children }) {
  const [isShielded, setShielded] = useState(false);
  const [guard] = useState(() => ({ acceptsTap: createTapFilter(), setShielded }));

  return (
    <TapGuardContext value={guard}>
      {children}
      {isShielded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </TapGuardContext>
  );
}

// While `setShielded(true)` holds, no touch reaches the app.
export function useTapGuard() {
  return use(TapGuardContext);
}
