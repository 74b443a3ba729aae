import { useCallback, useRef, useState } from 'react';
import { MOTION_MS } from '../constants/motion';
import { useTimeout } from './useTimeout';

// A screen shows one sheet or dialog at a time, and hands this to `Screen`.
// `open(Component, props)` replaces the current one. The component also gets `open`, and an
// `onClose` that closes only it.
export function useOverlay() {
  const [current, setCurrent] = useState(null);
  const [timesClosed, setTimesClosed] = useState(0);
  const lastIdRef = useRef(0);

  const open = useCallback((Component, props) => {
    lastIdRef.current += 1;
    const id = lastIdRef.current;
    function close() {
      if (id !== lastIdRef.current) return;
      setCurrent((shown) => shown && { ...shown, isClosing: true });
      setTimesClosed((times) => times + 1);
    }
    setCurrent({ id, Component, props, close, isClosing: false });
  }, []);

  const isClosing = Boolean(current?.isClosing);
  useTimeout(() => setCurrent(null), isClosing ? MOTION_MS : null);

  return { current, isOpen: current !== null && !isClosing, timesClosed, open };
}
