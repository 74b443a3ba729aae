import { useLayoutEffect, useSyncExternalStore } from 'react';
import { byteCount } from '../codes/content';
import { drawCode, onRedraw, recallRedraw } from '../codes/drawCode';
import { queueDrawing } from '../codes/drawQueue';

// Beyond these, encoding takes long enough on a phone to hold a screen up, or to be felt as a
// stutter while another code is showing.
const AT_ONCE_BYTES = 300;
const AHEAD_BYTES = 1000;

// The code's `{ status, drawing }`. Its status is 'waiting' until it is 'drawn' or 'refused'.
// `when` it is encoded:
//   'now'    before the next frame if it is short, otherwise once the screen has appeared
//   'ahead'  in a quiet moment, unless it is very long
//   'never'  not for this caller, who gets it only if it is remembered
export function useRedraw(code, when) {
  const redraw = useSyncExternalStore(onRedraw, () => recallRedraw(code));
  const isWaiting = redraw.status === 'waiting';

  useLayoutEffect(() => {
    if (!isWaiting || when === 'never') return;
    const size = byteCount(code);

    if (when === 'now' && size <= AT_ONCE_BYTES) drawCode(code);
    else if (when === 'now') return queueDrawing(code, { isUrgent: true });
    else if (size <= AHEAD_BYTES) return queueDrawing(code);
  }, [isWaiting, when, code]);

  return redraw;
}
