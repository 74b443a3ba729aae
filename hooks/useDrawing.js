import { useEffect, useReducer } from 'react';
import { drawCode, recallDrawing } from '../codes/drawCode';
import { queueDrawing } from '../codes/drawQueue';

// Beyond this, encoding takes long enough on a phone to be felt.
const SHORT_PAYLOAD = 300;

// The code's drawing: null if it can't be redrawn, and undefined until it is drawn. `when` is
//   'now'    at once if the code is short, otherwise as soon as the screen has appeared
//   'ahead'  in a quiet moment, and only if it is short
//   'never'  only if it is remembered
export function useDrawing(code, when) {
  const { format, payload } = code;
  const [, onDrawn] = useReducer((count) => count + 1, 0);

  const isShort = payload.length <= SHORT_PAYLOAD;
  const isUrgent = when === 'now';
  const drawing = isUrgent && isShort ? drawCode(code) : recallDrawing(code);
  const isWaiting = drawing === undefined && (isUrgent || (when === 'ahead' && isShort));

  useEffect(() => {
    if (isWaiting) return queueDrawing({ format, payload }, { isUrgent, onDrawn });
  }, [isWaiting, isUrgent, format, payload]);

  return drawing;
}
