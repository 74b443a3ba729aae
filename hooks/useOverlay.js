import { useState } from 'react';

// A screen shows one sheet or dialog at a time. `open(Component, props)` replaces the current one,
// and hands it an `onClose`.
export function useOverlay({ onClose } = {}) {
  const [current, setCurrent] = useState(null);

  function close() {
    setCurrent(null);
    onClose?.();
  }

  const overlay = current && <current.Component {...current.props} onClose={close} />;
  const open = (Component, props) => setCurrent({ Component, props });
  return [overlay, open];
}
